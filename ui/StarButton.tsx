import type { City } from '@/core/places/types';
import { useIsStarred, usePlaceActions } from '@/state/places/hooks';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';

interface StarButtonProps {
  city: City;
  color: string;
  starredColor: string;
  size: number;
}

export function StarButton({ city, color, starredColor, size }: StarButtonProps) {
  const isStarred = useIsStarred(city);
  const { toggleStar } = usePlaceActions();

  function handlePress() {
    playSelectionHaptic();
    toggleStar(city);
  }

  return (
    <IconButton
      label={`${isStarred ? 'Unstar' : 'Star'} ${city.name}`}
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? starredColor : color}
      size={size}
      onPress={handlePress}
    />
  );
}
