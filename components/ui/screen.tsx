import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { FormAreaProvider } from '@/context/FormAreaContext';
import { useBottomInset, useIsInTab } from '@/hooks/use-bottom-inset';
import { useOnline } from '@/hooks/use-online';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { ToastSlot } from './toast';

function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Row role="status" aria-live="polite" style={styles.offline}>
      <Icon name="wifi-off" size={16} color="onInverse" />
      <Text variant="meta" color="onInverse">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

interface Props {
  header: ReactNode;
  /** The main action, kept in reach above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const bottom = useBottomInset();
  // In a tab, the raised Post button reaches into the screen.
  const paddingBottom = (useIsInTab() ? space.lg : bottom) + space.lg;
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <FormAreaProvider>
        {header}
        {!online && <OfflineBanner />}
        <Column fill>{children}</Column>
        <ToastSlot />
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        ) : (
          <View style={{ height: bottom }} />
        )}
      </FormAreaProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  offline: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.inverse },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.surface,
  },
}));
