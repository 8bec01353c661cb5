import { memo, useDeferredValue, useEffect, useState, type ReactElement } from 'react';

import type { Alert } from '@/core/alerts/types';
import { useIsShownPlace } from '@/state/places/hooks';

import { usePageElement } from './usePageElement';

interface PlacePageProps {
  placeId: string;
  /** How long after mounting the page renders its content, unless it is shown sooner. */
  prerenderDelayMs: number;
  otherPlaceAlert?: Alert;
}

/** Subscribes to the place's data but not to the selection, so a switch does not re-render it. */
export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { placeId, prerenderDelayMs, otherPlaceAlert } = props;
  const page = usePageElement(placeId, otherPlaceAlert);
  return (
    <Prerender placeId={placeId} delayMs={prerenderDelayMs}>
      {page}
    </Prerender>
  );
});

interface PrerenderProps {
  placeId: string;
  delayMs: number;
  children: ReactElement;
}

/** Renders `children` at once while the place is shown, and otherwise at low priority. */
function Prerender({ placeId, delayMs, children }: PrerenderProps) {
  const isShown = useIsShownPlace(placeId);
  const [isDue, setIsDue] = useState(false);
  const deferredChildren = useDeferredValue(isDue ? children : undefined);

  // `deferredChildren` is not rendered directly, because it can be older than what was last shown.
  const [renderedChildren, setRenderedChildren] = useState<ReactElement>();
  const canUpdate = isShown || deferredChildren === children;
  if (canUpdate && renderedChildren !== children) setRenderedChildren(children);

  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return renderedChildren;
}
