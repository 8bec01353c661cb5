import { clamp, sum } from 'es-toolkit/math';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useIsMotionReduced } from '@/state/hooks';
import { GUTTER } from '@/theme/layout';

export const CHIP_GAP = 6;

/** The space kept beside the selected chip, so that part of its neighbor shows. */
const REVEAL_MARGIN = 36;

/** Scrolls the strip by the least distance that brings the chip `selectedId` into view. */
export function useChipScroll(chipIds: string[], selectedId: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [stripWidth, setStripWidth] = useState(0);
  const [chipWidths, setChipWidths] = useState<Record<string, number>>({});
  const isMotionReduced = useIsMotionReduced();

  const selectedIndex = chipIds.findIndex((id) => id === selectedId);
  const widths = chipIds.map((id) => chipWidths[id] ?? 0);
  const chipStart = GUTTER + sum(widths.slice(0, selectedIndex)) + selectedIndex * CHIP_GAP;
  const chipWidth = widths[selectedIndex] ?? 0;

  useEffect(() => {
    if (stripWidth === 0 || chipWidth === 0) return;
    const minOffset = chipStart + chipWidth + REVEAL_MARGIN - stripWidth;
    const maxOffset = Math.max(0, chipStart - REVEAL_MARGIN);
    const x = clamp(scrollOffset.current, minOffset, maxOffset);
    if (x !== scrollOffset.current) scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [chipStart, chipWidth, stripWidth, isMotionReduced]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onLayout: ({ nativeEvent }) => setStripWidth(nativeEvent.layout.width),
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.x;
    },
  };

  const setChipWidth = (id: string, width: number) =>
    setChipWidths((previous) => ({ ...previous, [id]: width }));

  return { scrollRef, scrollProps, setChipWidth };
}
