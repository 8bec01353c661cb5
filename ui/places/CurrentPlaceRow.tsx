import { StyleSheet, View } from 'react-native';

import { CURRENT_PLACE_ID } from '@/core/places/types';
import { useLocationActions, useLocationPermission } from '@/state/places/hooks';
import { usePalette } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlaceCard } from './PlaceCard';

export function CurrentPlaceRow() {
  const palette = usePalette();
  const permission = useLocationPermission();
  const { enableLocation } = useLocationActions();

  if (permission === 'granted') return <PlaceCard placeId={CURRENT_PLACE_ID} />;
  return (
    <Touchable label="Enable location" onPress={enableLocation}>
      <Card style={styles.card}>
        <Icon name="navigate" color={palette.action} />
        <View style={styles.text}>
          <Text variant="bodyBold" tone="action">
            Enable location
          </Text>
          <Text variant="secondary" tone="secondary">
            See the weather where you are
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: CARD_PADDING },
  text: { flex: 1 },
});
