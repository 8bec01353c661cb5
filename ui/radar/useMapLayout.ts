import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import type { MapLayout } from '@/core/radar/viewport';

function toMapLayout({ width, height }: LayoutRectangle, clearArea: LayoutRectangle): MapLayout {
  const padding = {
    top: clearArea.y,
    right: Math.max(0, width - clearArea.x - clearArea.width),
    bottom: Math.max(0, height - clearArea.y - clearArea.height),
    left: clearArea.x,
  };
  return { width, height, padding };
}

/** Keeps the last real size, because a navigator may collapse a hidden route. */
function useLayoutRectangle() {
  const [rectangle, setRectangle] = useState<LayoutRectangle>();
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.width > 0) setRectangle(nativeEvent.layout);
  }
  return [rectangle, handleLayout] as const;
}

/** Measures the panel, and the child of it that marks the area which no control covers. */
export function useMapLayout() {
  const [panel, onPanelLayout] = useLayoutRectangle();
  const [clearArea, onClearAreaLayout] = useLayoutRectangle();
  const layout = panel && clearArea && toMapLayout(panel, clearArea);
  return { layout, onPanelLayout, onClearAreaLayout };
}
