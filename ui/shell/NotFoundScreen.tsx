import { dismissToForecast } from '../navigation';
import { MessagePage } from '../MessagePage';

export function NotFoundScreen() {
  return (
    <MessagePage
      icon="compass-outline"
      title="Page not found"
      advice="That link doesn't lead anywhere in Rainvane."
      action={{ label: 'Open the forecast', onPress: dismissToForecast }}
    />
  );
}
