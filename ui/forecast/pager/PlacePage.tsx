import { memo, useDeferredValue, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Alert } from '@/core/alerts/types';
import { useIsShownPlace } from '@/state/places/hooks';

import { FocusableContext } from '../../focusableContext';
import type { ActivePlaceStore } from './activePlaceStore';
import { PageActiveContext } from './pageState';
import { usePageElement } from './usePageElement';

interface PlacePageProps {
  placeId: string;
  /** How long after mounting the page renders its content, unless it is shown sooner. */
  prerenderDelayMs: number;
  activePlaceStore: ActivePlaceStore;
  otherPlaceAlert?: Alert;
}

/** Renders the shown page at once, and every other page ahead of time at low priority. */
export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { placeId, prerenderDelayMs, activePlaceStore, otherPlaceAlert } = props;
  const isShown = useIsShownPlace(placeId);
  const isActive = useStore(activePlaceStore, (activeId) => activeId === placeId);
  const [isPrerenderDue, setIsPrerenderDue] = useState(false);
  const page = usePageElement(placeId, otherPlaceAlert);
  const deferredPage = useDeferredValue(isPrerenderDue || isShown ? page : null);

  useEffect(() => {
    const timer = setTimeout(() => setIsPrerenderDue(true), prerenderDelayMs);
    return () => clearTimeout(timer);
  }, [prerenderDelayMs]);

  return (
    <PageActiveContext value={isActive}>
      <FocusableContext value={isActive}>{isShown ? page : deferredPage}</FocusableContext>
    </PageActiveContext>
  );
});
