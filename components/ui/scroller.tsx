import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { useFormArea } from '@/context/FormAreaContext';
import { space } from '@/lib/theme';

/** Room above a focused input for its label. */
const LABEL_ROOM = 56;

/** The padding of scrolling content. The bottom clears the raised Post button. */
export const CONTENT_PADDING = { padding: space.lg, paddingBottom: space.xl * 2 };

/** The scrolling body of a screen or sheet. It brings the focused field clear of the keyboard. */
export function Scroller({ children, snug }: { children: ReactNode; snug?: boolean }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const area = useFormArea();
  useEffect(() => {
    const viewport = scroll.current?.getNativeScrollRef();
    if (!viewport || !content.current) return;
    area.setScroller({
      viewport,
      content: content.current,
      scrollTo: (y) => scroll.current?.scrollTo({ y }),
    });
    return () => area.setScroller(undefined);
  }, [area]);

  function revealFocusedField(): void {
    if (!content.current || !Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput() as View | null;
    input?.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - LABEL_ROOM) }),
    );
  }

  const onKeyboardShown = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      style={snug && styles.shrunk}
      contentContainerStyle={styles.grow}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Android announces the keyboard before the screen has shrunk, when it cannot scroll yet.
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false} style={[styles.content, snug && styles.snug]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  shrunk: { flexGrow: 0 },
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: space.lg },
  snug: { paddingTop: space.xs, paddingBottom: space.lg },
});
