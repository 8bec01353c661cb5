import { use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PageCompleteContext } from './pageState';

interface DeferredSectionProps {
  /** The least distance from the window's top to `children`, at the default text size. */
  minTop: number;
  children: ReactNode;
}

/** Omits `children` from an incomplete page, if the window is too short to show them. */
export function DeferredSection({ minTop, children }: DeferredSectionProps) {
  const isComplete = use(PageCompleteContext);
  const { height, fontScale } = useWindowDimensions();
  const canBeInView = height > minTop * Math.min(fontScale, 1);
  return isComplete || canBeInView ? children : null;
}
