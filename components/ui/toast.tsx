import type { ReactNode } from 'react';

import { useIsOnTop } from '@/context/OverlayContext';
import { useIsInTab } from '@/hooks/use-bottom-inset';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';
import { dismissToast, type Toast, useToast } from '@/lib/toasts';

import { BAR_TEXT_SCALE } from './header';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

/** Each screen and sheet makes room for the toast above its footer, so that it covers nothing. */
export function ToastSlot(): ReactNode {
  const toast = useToast((state) => state.toast);
  return toast && <ToastBar key={toast.id} {...toast} />;
}

function ToastBar({ id, message, action }: Toast): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const isOnTop = useIsOnTop();
  const isInTab = useIsInTab();

  if (!isOnTop) return null;
  return (
    <Row role="alert" spread style={[styles.toast, isInTab && styles.abovePostButton]}>
      <Text
        variant="medium"
        color="onInverse"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Tappable
          onPress={() => {
            dismissToast(id);
            action.run();
          }}
        >
          <Text variant="strong" color="brandOnInverse" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t(`common.${action.kind}`)}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    minHeight: sizes.control,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inverse,
  },
  abovePostButton: { marginBottom: space.xl + space.md },
  message: { paddingVertical: space.md },
}));
