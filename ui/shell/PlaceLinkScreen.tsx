import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { usePlaceActions } from '@/state/places/hooks';

import { dismissToForecast } from '../navigation';

/** Handles `rainvane://place/<id>`. An unknown id opens the current location. */
export function PlaceLinkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { selectPlace } = usePlaceActions();

  useFocusEffect(
    useCallback(() => {
      selectPlace(id);
      dismissToForecast();
    }, [id, selectPlace]),
  );
  return null;
}
