import {
  type ReactElement,
  type Ref,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  Platform,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { space } from '@/theme';

/** Leaves room for the hint or the error under a field. */
const BENEATH_FIELD = space.xxl;

/** Keeps the field being typed in above the keyboard. Android and browsers do so by themselves; iOS does not. */
export function FormScrollView({
  ref,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<HostInstance>(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function revealField(): void {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = Math.min(
        top,
        top + height + BENEATH_FIELD - shown.current.height,
      );
      if (y > shown.current.top) scroller.current?.scrollTo({ y });
    });
  }

  // While the keyboard is rising, the view is still too tall to scroll to its last field.
  const handleKeyboard = useEffectEvent(revealField);
  useEffect(() => {
    const rising = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboard(),
    );
    return () => rising.remove();
  }, []);

  const following: ScrollViewProps = {
    innerViewRef: content as RefObject<View>,
    onFocus(event) {
      // A dialog's field is no business of the page beneath it.
      event.stopPropagation();
      field.current = event.target;
      revealField();
    },
    onBlur({ target }) {
      if (field.current === target) field.current = null;
    },
    onLayout({ nativeEvent }) {
      shown.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      shown.current.top = nativeEvent.contentOffset.y;
    },
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && following)}
      {...rest}
    />
  );
}
