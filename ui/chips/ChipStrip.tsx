import { ScrollView, StyleSheet, View } from 'react-native';

import {
  useLocationActions,
  useLocationPermission,
  usePlaceIds,
  useShownPlaceId,
} from '@/state/places/hooks';
import { useIsFirstFrame } from '@/state/useIsFirstFrame';
import { ON_SKY } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

import { Icon } from '../Icon';
import { Chip } from './Chip';
import { PlaceChip } from './PlaceChip';
import { CHIP_GAP, useChipScroll } from './useChipScroll';

const ENABLE_LOCATION_ID = 'enable-location';

/** Enough to fill a phone's width. The others follow after the first frame. */
const FIRST_FRAME_CHIP_COUNT = 5;

/** One chip per place. The parent positions it directly below the status bar. */
export function ChipStrip({ isOpaque = false }: { isOpaque?: boolean }) {
  const allPlaceIds = usePlaceIds();
  const isFirstFrame = useIsFirstFrame();
  const placeIds = isFirstFrame ? allPlaceIds.slice(0, FIRST_FRAME_CHIP_COUNT) : allPlaceIds;
  const shownPlaceId = useShownPlaceId();
  const isLocationEnabled = useLocationPermission() === 'granted';
  const { enableLocation } = useLocationActions();
  const chipIds = isLocationEnabled ? placeIds : [ENABLE_LOCATION_ID, ...placeIds];
  const { scrollRef, scrollProps, setChipWidth } = useChipScroll(chipIds, shownPlaceId);

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View role="tablist" aria-label="Your places" style={styles.chips}>
        {!isLocationEnabled && (
          <Chip
            title="Enable location"
            spokenLabel="Enable location"
            isSelected={false}
            isOpaque={isOpaque}
            onPress={enableLocation}
            onWidthChange={(width) => setChipWidth(ENABLE_LOCATION_ID, width)}
          >
            <Icon name="navigate-outline" color={ON_SKY.text} size={16} />
          </Chip>
        )}
        {placeIds.map((placeId) => (
          <PlaceChip
            key={placeId}
            placeId={placeId}
            isOpaque={isOpaque}
            onWidthChange={setChipWidth}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: CHIP_GAP, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
