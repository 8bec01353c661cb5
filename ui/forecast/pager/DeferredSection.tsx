import { use, useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PageStateContext } from './pageState';

interface DeferredSectionProps {
  /** The least distance from the top of the window at which `children` can start. */
  minTop: number;
  children: ReactNode;
}

/** Leaves `children` out of a page's first frame, if the window is too short to show them. */
export function DeferredSection({ minTop, children }: DeferredSectionProps) {
  const isComplete = useDeferredValue(use(PageStateContext).isComplete);
  const { height } = useWindowDimensions();
  return isComplete || height > minTop ? children : null;
}
