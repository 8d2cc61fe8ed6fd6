import {createContext, useCallback, useEffect, useRef, type FC} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';
import {spacing} from '../../theme';

type Measurable = Pick<View, 'measureInWindow'>;

export const RevealFieldContext = createContext<(field: Measurable) => void>(
  () => {},
);

/** Leaves room for the label above an input and the error under it. */
const REVEAL_MARGIN = spacing.xl + spacing.sm;

/** A scroll view that keeps the focused field, or the first invalid one, inside its viewport. */
export const FormScrollView: FC<ScrollViewProps> = scrollViewProps => {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const isRevealPending = useRef(false);

  const revealField = useCallback((field: Measurable) => {
    // Of the fields that become invalid in one render, the first is revealed.
    if (isRevealPending.current) {
      return;
    }
    isRevealPending.current = true;
    requestAnimationFrame(() => {
      isRevealPending.current = false;
      if (scrollRef.current) {
        scrollIntoView(scrollRef.current, scrollOffset.current, field);
      }
    });
  }, []);

  const revealFocusedInput = useCallback(() => {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (input) {
      revealField(input);
    }
  }, [revealField]);

  // The viewport shrinks before `keyboardDidShow` on iOS and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <RevealFieldContext value={revealField}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={revealFocusedInput}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
      />
    </RevealFieldContext>
  );
};

function scrollIntoView(
  scrollView: ScrollView,
  scrollOffset: number,
  field: Measurable,
): void {
  scrollView
    .getNativeScrollRef()
    ?.measureInWindow(
      (_viewportLeft, viewportTop, _viewportWidth, viewportHeight) => {
        field.measureInWindow((_left, top, _width, height) => {
          const spaceAbove = top - viewportTop - REVEAL_MARGIN;
          const overflowBelow =
            top + height + REVEAL_MARGIN - (viewportTop + viewportHeight);
          const distance = Math.min(spaceAbove, Math.max(overflowBelow, 0));
          if (distance !== 0) {
            scrollView.scrollTo({y: Math.max(scrollOffset + distance, 0)});
          }
        });
      },
    );
}
