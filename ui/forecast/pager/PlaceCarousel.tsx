/**
 * Every place keeps its rendered page, so a switch to any of them only reveals it. Only the shown
 * page and its two neighbors are laid out and have native views.
 */
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Carousel,
  type CarouselAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useDebounce } from 'use-debounce';

import { findOtherPlaceAlert } from '@/core/alerts/active';
import { useAllActiveAlerts } from '@/state/forecasts/hooks';
import { usePlaceIds, useShownPlaceId } from '@/state/places/hooks';
import { TRANSITION_MS } from '@/theme/layout';

import { useSwitchPlace } from '../../useSwitchPlace';
import type { PageVisibility } from './pageVisibility';
import { PlacePage } from './PlacePage';

/** Neighbors are laid out this long after a switch, which keeps them out of its first frame. */
const NEIGHBOR_DELAY_MS = 100;

const SNAP_ANIMATION: CarouselAnimation = { type: 'timing', duration: TRANSITION_MS };

/** The horizontal threshold exceeds a scroll view's, so the hourly cells claim their drag first. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-20, 20]).failOffsetY([-14, 14]);
}

export function PlaceCarousel({ width }: { width: number }) {
  const placeIds = usePlaceIds();
  const shownPlaceId = useShownPlaceId();
  const alerts = useAllActiveAlerts();
  const switchPlace = useSwitchPlace();
  const carouselRef = useRef<CarouselRef>(null);

  const shownIndex = placeIds.findIndex((id) => id === shownPlaceId);
  const [initialIndex] = useState(shownIndex);
  const [settledIndex] = useDebounce(shownIndex, NEIGHBOR_DELAY_MS);

  useEffect(() => {
    carouselRef.current?.scrollTo({ index: shownIndex, animated: false });
  }, [shownIndex, placeIds]);

  function getVisibility(index: number): PageVisibility {
    if (index === shownIndex) return 'shown';
    return Math.abs(index - settledIndex) <= 1 ? 'adjacent' : 'hidden';
  }

  function handleSnap(index: number) {
    const placeId = placeIds[index];
    if (placeId && placeId !== shownPlaceId) switchPlace(placeId);
  }

  return (
    <Carousel
      ref={carouselRef}
      data={placeIds}
      defaultIndex={Math.min(initialIndex, placeIds.length - 1)}
      itemSize={width}
      loop={false}
      animation={SNAP_ANIMATION}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={handleSnap}
      style={styles.carousel}
      renderItem={({ item: placeId, index }) => (
        // The carousel's own `keyExtractor` leaves a reordered page at its old offset.
        <PlacePage
          key={placeId}
          placeId={placeId}
          visibility={getVisibility(index)}
          otherPlaceAlert={findOtherPlaceAlert(alerts, placeId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ carousel: { flex: 1 } });
