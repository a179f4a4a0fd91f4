import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Space below a focused input for its hint or error. */
const INPUT_BOTTOM_MARGIN = 48;

/**
 * Keeps the focused input in view once the keyboard has shrunk the viewport. The platforms scroll
 * only as far as the keyboard's edge, which leaves the input behind a sticky footer.
 */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput() {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    scrollView.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const overlap = inputY + inputHeight + INPUT_BOTTOM_MARGIN - (viewportY + viewportHeight);
          const distance = Math.min(overlap, inputY - viewportY);
          if (distance > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + distance });
        });
      });
  }

  // iOS resizes the viewport before this event; Android resizes it afterwards, in `onLayout`.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      scrollEventThrottle={32}
      {...props}
      ref={scrollView}
      onLayout={scrollToFocusedInput}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
