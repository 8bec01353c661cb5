import { use, useCallback, useLayoutEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { FocusableContext } from '../../focusableContext';

interface HourScrollViewProps extends Pick<ScrollViewProps, 'style' | 'children'> {
  label: string;
  startOffset: number;
}

/** Gesture Handler's scroll view, which cancels the carousel's pan once it starts to scroll. */
export function HourScrollView({ label, startOffset, ...rest }: HourScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isFocusable = use(FocusableContext);

  // A view without layout cannot scroll, so `onLayout` repeats this when the screen appears.
  const scrollToStart = useCallback(
    () => scrollRef.current?.scrollTo({ x: startOffset, animated: false }),
    [startOffset],
  );
  useLayoutEffect(scrollToStart, [scrollToStart]);

  return (
    <ScrollView
      {...rest}
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={isFocusable ? 0 : -1}
      showsHorizontalScrollIndicator={false}
      contentOffset={{ x: startOffset, y: 0 }}
      onLayout={scrollToStart}
    />
  );
}
