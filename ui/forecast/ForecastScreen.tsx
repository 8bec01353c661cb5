import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlaceForecast, useSummary } from '@/state/forecasts/hooks';
import { usePlaceIds, useShownPlaceId } from '@/state/places/hooks';
import { GUTTER } from '@/theme/layout';
import { DEFAULT_SKY } from '@/theme/skies';

import { ChipStrip } from '../chips/ChipStrip';
import { Message } from '../Message';
import { openSearch } from '../navigation';
import { RadarColumn } from '../radar/RadarColumn';
import { Screen } from '../Screen';
import { SkyBackground } from '../SkyBackground';
import { useLayout } from '../useLayout';
import { PlacePager } from './pager/PlacePager';

export function ForecastScreen() {
  const { isWide, insets, forecastWidth } = useLayout();
  const hasPlaces = usePlaceIds().length > 0;

  const [wasEmptyAtLaunch] = useState(!hasPlaces);
  useEffect(() => {
    if (wasEmptyAtLaunch) openSearch();
  }, [wasEmptyAtLaunch]);

  return (
    <Screen statusBarStyle="light">
      <ShownPlaceSky />
      <View style={styles.columns}>
        <View style={{ width: forecastWidth, marginLeft: insets.left, paddingTop: insets.top }}>
          <ChipStrip />
          {hasPlaces ? <PlacePager width={forecastWidth} /> : <NoPlacesMessage />}
        </View>
        {isWide && <RadarColumn />}
      </View>
    </Screen>
  );
}

/** A fade starts from the previous sky, so the first frame of a switch need not wait for it. */
function ShownPlaceSky() {
  const { snapshot } = usePlaceForecast(useShownPlaceId());
  const summary = useSummary(useDeferredValue(snapshot));
  return <SkyBackground sky={summary?.sky ?? DEFAULT_SKY} />;
}

function NoPlacesMessage() {
  return (
    <View style={styles.message}>
      <Message
        icon="partly-sunny-outline"
        title="No place to show yet"
        advice="Find a city, or enable location to see the weather where you are."
        action={{ label: 'Find a city', onPress: openSearch }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  message: { paddingHorizontal: GUTTER },
});
