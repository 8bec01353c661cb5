import { StyleSheet, View } from 'react-native';

import { FAILURE_TEXTS, type ReportedFailure } from '@/core/forecast/failureText';
import { CURRENT_PLACE_ID } from '@/core/places/types';
import { useHasLocationFailed } from '@/state/places/hooks';
import { ON_SKY } from '@/theme/colors';
import { CARD_GAP, CARD_RADIUS } from '@/theme/layout';

import { Message } from '../Message';

interface MissingForecastProps {
  placeId: string;
  failure?: ReportedFailure;
  onRetry(): void;
}

/** Why a page has no forecast, or placeholders in the forecast's layout while it loads. */
export function MissingForecast({ placeId, failure, onRetry }: MissingForecastProps) {
  const hasLocationFailed = useHasLocationFailed();
  const retryAction = { label: 'Retry', onPress: onRetry };

  if (placeId === CURRENT_PLACE_ID && hasLocationFailed) {
    return (
      <Message
        icon="navigate-outline"
        title="Can't get location"
        advice="Check that location services are on, or search for a city."
        action={retryAction}
      />
    );
  }
  if (failure) {
    const { title, advice } = FAILURE_TEXTS[failure];
    return (
      <Message icon="cloud-offline-outline" title={title} advice={advice} action={retryAction} />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the forecast"
      style={styles.placeholders}
    >
      <View style={[styles.placeholder, styles.temperature]} />
      <View style={[styles.placeholder, styles.condition]} />
      <View style={[styles.placeholder, styles.wind]} />
      <View style={[styles.placeholder, styles.week]} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholders: { gap: CARD_GAP },
  placeholder: { borderRadius: CARD_RADIUS, backgroundColor: ON_SKY.chip },
  temperature: { width: 170, height: 80, marginLeft: 8 },
  condition: { width: 220, height: 22, marginLeft: 8 },
  wind: { height: 108 },
  week: { height: 560 },
});
