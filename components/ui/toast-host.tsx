import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';
import { dismissToast, useToast } from '@/lib/toasts';

import { BAR_TEXT_SCALE } from './header';

export function ToastHost(): ReactNode {
  const { t } = useWords();
  const { toast } = useToast();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        {toast && (
          <Snackbar
            key={toast.id}
            visible
            role="alert"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            duration={toast.retry ? 10_000 : 5000}
            action={
              toast.retry && {
                label: t('common.retry'),
                onPress: toast.retry,
                contentStyle: styles.action,
                maxFontSizeMultiplier: BAR_TEXT_SCALE,
              }
            }
            onDismiss={() => dismissToast(toast.id)}
            wrapperStyle={styles.aboveFooter}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  aboveFooter: { bottom: 104 },
  toast: { marginHorizontal: space.lg, borderRadius: radii.md },
  action: { minHeight: sizes.target },
});
