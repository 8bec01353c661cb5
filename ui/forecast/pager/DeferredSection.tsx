import { use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PageCompleteContext } from './pageState';

interface DeferredSectionProps {
  /** The least distance from the top of the window at which `children` can start. */
  minTop: number;
  children: ReactNode;
}

/** Omits `children` from an incomplete page, if the window is too short to show them. */
export function DeferredSection({ minTop, children }: DeferredSectionProps) {
  const isComplete = use(PageCompleteContext);
  const { height } = useWindowDimensions();
  return isComplete || height > minTop ? children : null;
}
