import debounce from 'lodash.debounce';
import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** The viewport changes on every frame of the keyboard's animation. */
const DEBOUNCE_MS = 80;
const FIELD_MARGIN = 12;

/** `top` leaves room under the field, such as for search results. */
type Alignment = 'nearest' | 'top';

interface FieldScroller {
  setScrollView(scrollView: ScrollView | null): void;
  setScrollOffset(offset: number): void;
  /** Keeps `view` in the viewport until the returned function is called. */
  trackField(view: View, alignment: Alignment): () => void;
  scheduleScroll(): void;
}

/**
 * `KeyboardAvoidingView` shrinks the viewport but does not scroll it. `KeyboardAwareScrollView`
 * assumes a stationary viewport, so it would scroll too far in a sheet that the keyboard lifts.
 */
export function createFieldScroller(): FieldScroller {
  let scrollView: ScrollView | null = null;
  let scrollOffset = 0;
  let field: { view: View; alignment: Alignment } | null = null;

  const scheduleScroll = debounce(() => {
    field?.view.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) =>
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, y, _width, height) => {
        const topDistance = fieldY - FIELD_MARGIN - y;
        const overflow = fieldY + fieldHeight + FIELD_MARGIN - (y + height);
        const distance = field?.alignment === 'top' ? topDistance : Math.min(overflow, topDistance);
        if (distance > 0) scrollView?.scrollTo({ y: scrollOffset + distance, animated: true });
      }),
    );
  }, DEBOUNCE_MS);

  return {
    scheduleScroll,
    setScrollView(newScrollView) {
      scrollView = newScrollView;
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
    },
    trackField(view, alignment) {
      field = { view, alignment };
      scheduleScroll();
      return () => {
        if (field?.view === view) field = null;
      };
    },
  };
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** Returns the ref of a view that stays above the keyboard while `isFocused`, with its `error`. */
export function useFocusedFieldRef(
  isFocused: boolean,
  alignment: Alignment,
  error?: string,
): RefObject<View | null> {
  const scroller = use(FieldScrollerContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && viewRef.current) return scroller?.trackField(viewRef.current, alignment);
  }, [alignment, error, isFocused, scroller]);
  return viewRef;
}
