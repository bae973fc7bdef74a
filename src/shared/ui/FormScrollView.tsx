import {useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {RevealFieldContext} from './Field';

const FIELD_MARGIN = 12;

/** Keeps the focused or first invalid field visible, also when it resizes. */
export function FormScrollView({children}: {children: ReactNode}) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  function revealActiveField() {
    if (!contentRef.current || viewportRef.current.height === 0) {
      return;
    }
    activeFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = y + height + FIELD_MARGIN - viewport.height;
        const maxOffset = y - FIELD_MARGIN;
        scrollViewRef.current?.scrollTo({
          y: Math.min(maxOffset, Math.max(minOffset, viewport.offset)),
        });
      },
    );
  }

  function setActiveField(fieldView: View | null) {
    activeFieldRef.current = fieldView;
    revealActiveField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({nativeEvent}) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => setActiveField(null)}
      onLayout={({nativeEvent}) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealActiveField();
      }}
      onContentSizeChange={revealActiveField}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={setActiveField}>
          {children}
        </RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {padding: 16, gap: 14},
});
