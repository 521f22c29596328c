import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { space } from './theme';

/** Leaves room for the field's hint or problem. */
const MARGIN = space(8);

/** Props that scroll to the focused field when the keyboard takes its place. Android and browsers do so themselves. */
export function useFieldInView(): ScrollViewProps & { ref?: RefObject<ScrollViewInstance | null> } {
  const ref = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    ref,
    // Number pads have no key that puts them away.
    keyboardDismissMode: 'interactive',
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const content = ref.current?.getInnerViewRef();
      if (!content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - layout.height);
        if (y > offset.current) ref.current?.scrollTo({ y });
      });
    },
  };
}
