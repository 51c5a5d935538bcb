import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type FocusEvent, type LayoutChangeEvent, type ViewStyle } from 'react-native';

type SheetScrollViewProps = { contentStyle: ViewStyle; children: ReactNode };

/** Keeps the focused field visible when the keyboard shrinks the sheet, which iOS does not do by itself. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top + height - layout.height), animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
