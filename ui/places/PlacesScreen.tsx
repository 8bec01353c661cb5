import { useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { MAX_STARRED_PLACES } from '@/core/places/list';
import { usePlaceActions, useStarredPlaces } from '@/state/places/hooks';
import { createThemedStyles, usePalette } from '@/theme/appearance';
import { CARD_GAP, TRANSITION_MS } from '@/theme/layout';

import { IconButton } from '../IconButton';
import { Message } from '../Message';
import { openSearch } from '../navigation';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Text } from '../Text';
import { useLayout } from '../useLayout';
import { CurrentPlaceRow } from './CurrentPlaceRow';
import { StarredPlaceRow } from './StarredPlaceRow';

/** Activates on vertical movement only, which leaves horizontal swipes to the rows. */
const createDragGesture = () => Gesture.Pan().activeOffsetY([-4, 4]);

export function PlacesScreen() {
  const styles = useStyles();
  const palette = usePalette();
  const { columnPadding, contentBottom } = useLayout();
  const places = useStarredPlaces();
  const { movePlace } = usePlaceActions();
  const [dragGesture] = useState(createDragGesture);

  return (
    <Screen>
      <ScreenHeader title="Places">
        <Text
          variant="secondary"
          tone="secondary"
        >{`${places.length} of ${MAX_STARRED_PLACES}`}</Text>
        <IconButton
          label="Add a place"
          icon="add"
          color={palette.onAction}
          onPress={openSearch}
          style={styles.addButton}
        />
      </ScreenHeader>
      <ReorderableList
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item, index }) => (
          <StarredPlaceRow place={item} index={index} isLast={index === places.length - 1} />
        )}
        onReorder={({ from, to }) => movePlace(from, to)}
        panGesture={dragGesture}
        animationDuration={TRANSITION_MS}
        shouldUpdateActiveItem
        autoscrollThreshold={0.15}
        autoscrollThresholdOffset={{ end: contentBottom }}
        cellAnimations={{ opacity: 1 }}
        contentContainerStyle={[columnPadding, { paddingBottom: contentBottom }]}
        ListHeaderComponent={
          <View style={styles.currentPlace}>
            <CurrentPlaceRow />
          </View>
        }
        ListEmptyComponent={
          <Message
            icon="star-outline"
            title="No starred places yet"
            advice="Star home, family or your next trip, and switch between them with one tap."
            action={{ label: 'Find a city', onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  addButton: { backgroundColor: palette.action },
  currentPlace: { paddingBottom: CARD_GAP },
}));
