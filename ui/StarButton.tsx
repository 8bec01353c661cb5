import type { City } from '@/core/places/types';
import { useStarredPlaceAt, usePlaceActions } from '@/state/places/hooks';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';

interface StarButtonProps {
  city: City;
  color: string;
  starredColor: string;
  size: number;
}

export function StarButton({ city, color, starredColor, size }: StarButtonProps) {
  const starredPlace = useStarredPlaceAt(city);
  const { starCity, removePlace } = usePlaceActions();

  function handlePress() {
    playSelectionHaptic();
    if (starredPlace) removePlace(starredPlace.id);
    else starCity(city);
  }

  return (
    <IconButton
      label={`${starredPlace ? 'Unstar' : 'Star'} ${city.name}`}
      icon={starredPlace ? 'star' : 'star-outline'}
      color={starredPlace ? starredColor : color}
      size={size}
      onPress={handlePress}
    />
  );
}
