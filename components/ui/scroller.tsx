import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormArea } from '@/context/FormAreaContext';
import { space } from '@/lib/theme';

/** The padding of scrolling content. The bottom clears the raised Post button. */
export const CONTENT_PADDING = { padding: space.lg, paddingBottom: space.xl * 2 };

/** The scrolling body of a screen or sheet. Its form area keeps fields and errors in view. */
export function Scroller({ children, snug }: { children: ReactNode; snug?: boolean }): ReactNode {
  const area = useFormArea();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const viewport = scroll.current?.getNativeScrollRef();
    if (!viewport || !content.current) return;
    const scrollTo = (y: number): void => scroll.current?.scrollTo({ y });
    area.setScroller({ viewport, content: content.current, scrollTo });
    return () => area.setScroller(undefined);
  }, [area]);

  return (
    <ScrollView
      ref={scroll}
      style={snug && styles.shrunk}
      contentContainerStyle={styles.grow}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => area.noteHeight(nativeEvent.layout.height)}
    >
      <View ref={content} style={[styles.content, snug && styles.snug]}>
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
