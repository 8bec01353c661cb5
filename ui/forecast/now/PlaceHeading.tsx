import { StyleSheet, View } from 'react-native';

import { CURRENT_PLACE_LABEL } from '@/core/location';
import { formatArea } from '@/core/places/labels';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { useLocalTime } from '@/state/forecasts/hooks';
import { useHasLocationFailed, usePlace, useStarrableCity } from '@/state/places/hooks';
import { ON_SKY } from '@/theme/colors';

import { StarButton } from '../../StarButton';
import { Text } from '../../Text';

export function PlaceHeading({ placeId }: { placeId: string }) {
  const place = usePlace(placeId);
  const city = useStarrableCity(placeId);
  const localTime = useLocalTime(placeId);
  const locationStatus = useHasLocationFailed() ? 'Position unknown' : 'Finding your position';

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="title" tone="onSky">
          {place?.name ?? CURRENT_PLACE_LABEL}
        </Text>
        <Text variant="secondary" tone="onSky">
          {place ? joinParts([formatArea(place), localTime], DOT_SEPARATOR) : locationStatus}
        </Text>
      </View>
      {city && <StarButton city={city} color={ON_SKY.text} starredColor={ON_SKY.star} size={26} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: 6, paddingLeft: 8 },
  text: { flex: 1 },
});
