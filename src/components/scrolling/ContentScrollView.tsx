import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { colors } from '../../constants/theme';
import { createFieldScroller, FieldScrollerContext } from './focusedField';

/** The scrolling area of a screen or sheet. It keeps the focused field in view. */
export function ContentScrollView({
  ref,
  style,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [scroller] = useState(createFieldScroller);
  const [isScrolled, setIsScrolled] = useState(false);
  useImperativeHandle(ref, () => scrollRef.current!, []);
  useEffect(() => scroller.setScrollView(scrollRef.current), [scroller]);
  return (
    <FieldScrollerContext value={scroller}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scrollRef}
        style={[style, { borderTopWidth: 1, borderColor: isScrolled ? colors.line : colors.white }]}
        onLayout={(event) => {
          scroller.scheduleScroll();
          onLayout?.(event);
        }}
        onScroll={(event) => {
          const offset = event.nativeEvent.contentOffset.y;
          scroller.setScrollOffset(offset);
          setIsScrolled(offset > 0);
          onScroll?.(event);
        }}
      />
    </FieldScrollerContext>
  );
}
