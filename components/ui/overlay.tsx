/** What covers a screen for a moment. Android's Back closes it. */
import { type ReactNode, useEffect, useEffectEvent, useId, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormAreaProvider } from '@/context/FormAreaContext';
import { OverlayContext, useIsScreenInFront, useOpenOverlays } from '@/context/OverlayContext';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';

import { IconButton } from './button';
import { BAR_TEXT_SCALE, TitleBar } from './header';
import { Column, Row } from './layout';
import { Screen } from './screen';
import { Scroller } from './scroller';
import { Text } from './text';
import { ToastSlot } from './toast';

const BRIEF_MS = 500;

/** Hides the screens from screen readers while something covers them. */
export function UnderOverlays({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOpenOverlays(({ ids }) => ids.length > 0);
  return (
    // Fabric would flatten this view whenever it is not hidden, and so detach every native screen.
    <Column fill collapsable={false} aria-hidden={isCovered}>
      {children}
    </Column>
  );
}

interface OverlayProps {
  title: string;
  /** Undefined while it cannot be closed. */
  onClose: (() => void) | undefined;
  footer?: ReactNode;
  children: ReactNode;
}

/** It waits out of sight while an alert has taken the person to another screen. */
function Overlay(props: OverlayProps): ReactNode {
  return useIsScreenInFront() && <Cover {...props} />;
}

function Cover({ title, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  // A portal draws its content elsewhere in the tree, out of reach of the screen's own boundary.
  const { showBoundary } = useErrorBoundary();
  const [opacity] = useState(() => new Animated.Value(0));
  const close = useEffectEvent(() => onClose?.());

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 150, useNativeDriver: true }).start();
    Keyboard.dismiss();
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      Keyboard.dismiss();
      useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    };
  }, [id, opacity]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { opacity }]}
      >
        <ErrorBoundary fallback={null} onError={showBoundary}>
          <OverlayContext value={id}>{children}</OverlayContext>
        </ErrorBoundary>
      </Animated.View>
    </Portal>
  );
}

/** Takes every touch at once, and shows its sheet only if the wait is long enough to notice. */
export function UnlessBrief({ children }: { children: ReactNode }): ReactNode {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setIsLong(true), BRIEF_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isLong) return children;
  return (
    <Portal>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </Portal>
  );
}

export function FullOverlay({
  title,
  onClose,
  footer,
  children,
}: OverlayProps & { onClose: () => void }): ReactNode {
  return (
    <Overlay title={title} onClose={onClose}>
      <Screen header={<TitleBar title={title} onBack={onClose} />} footer={footer}>
        {children}
      </Screen>
    </Overlay>
  );
}

export function Sheet({ title, onClose, footer, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: top + space.xl }}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + space.lg }]}>
          <Row spread style={styles.sheetTitle}>
            <Text role="heading" variant="section" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {title}
            </Text>
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </Row>
          <FormAreaProvider>
            <Scroller snug>{children}</Scroller>
            <ToastSlot />
            {footer && (
              <Row wrap style={styles.sheetFooter}>
                {footer}
              </Row>
            )}
          </FormAreaProvider>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sheetTitle: {
    minHeight: sizes.target + space.md,
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  sheetFooter: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
