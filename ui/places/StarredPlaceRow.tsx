import { compact } from 'es-toolkit/array';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { SavedPlace } from '@/core/places/types';
import { usePlaceActions } from '@/state/places/hooks';
import { ON_SKY } from '@/theme/colors';
import { CARD_GAP } from '@/theme/layout';

import { Button } from '../Button';
import { playSelectionHaptic } from '../haptics';
import { IconButton } from '../IconButton';
import { PlaceCard } from './PlaceCard';
import { SwipeToDelete } from './SwipeToDelete';

interface StarredPlaceRowProps {
  place: SavedPlace;
  index: number;
  isLast: boolean;
}

/**
 * Drag the handle to move the place, or swipe the card to delete it. The same actions are buttons
 * after a press on the handle, and accessibility actions of the card.
 */
export const StarredPlaceRow = memo(function StarredPlaceRow(props: StarredPlaceRowProps) {
  const { place, index, isLast } = props;
  const { movePlace, removePlace } = usePlaceActions();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const [areButtonsShown, setAreButtonsShown] = useState(false);

  const deletePlace = () => removePlace(place.id);
  const actions = compact([
    index > 0 && { label: 'Move up', onPress: () => movePlace(index, index - 1) },
    !isLast && { label: 'Move down', onPress: () => movePlace(index, index + 1) },
    { label: 'Delete', onPress: deletePlace },
  ]);

  function handleDragStart() {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={deletePlace} style={isDragged && styles.dragged}>
        <PlaceCard
          placeId={place.id}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        />
        <IconButton
          label={`Reorder or delete ${place.name}`}
          aria-expanded={areButtonsShown}
          icon="reorder-two"
          color={ON_SKY.text}
          size={22}
          onPointerPressIn={handleDragStart}
          onPress={() => setAreButtonsShown(!areButtonsShown)}
          style={styles.handle}
        />
      </SwipeToDelete>
      {areButtonsShown && (
        <View style={styles.buttons}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: CARD_GAP },
  dragged: { boxShadow: '0 0 14px rgba(0, 0, 0, 0.45)' },
  handle: { position: 'absolute', top: 0, right: 0, bottom: 0, touchAction: 'none' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
