import { useLocalSearchParams } from 'expo-router';

import { useActiveAlerts, usePlaceForecast } from '@/state/forecasts/hooks';
import { usePlace } from '@/state/places/hooks';

import { dismissToForecast } from '../navigation';
import { MessagePage } from '../MessagePage';
import { AlertDetail } from './AlertDetail';

export function AlertScreen() {
  const { placeId, alertId } = useLocalSearchParams<{ placeId?: string; alertId?: string }>();
  const place = usePlace(placeId);
  const { snapshot } = usePlaceForecast(placeId);
  const alert = useActiveAlerts(snapshot).find(({ id }) => id === alertId);

  if (place && snapshot && alert) {
    return <AlertDetail alert={alert} place={place} timezone={snapshot.timezone} />;
  }
  return (
    <MessagePage
      icon="time-outline"
      title="This alert is no longer listed"
      advice="It has expired or was replaced. The forecast shows the current alerts."
      action={{ label: 'Open the forecast', onPress: dismissToForecast }}
    />
  );
}
