import { chunk } from 'es-toolkit/array';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { unwrapLines } from '@/core/alerts/labels';
import type { Alert } from '@/core/alerts/types';
import type { Place } from '@/core/places/types';
import { useAlertDescription } from '@/state/forecasts/hooks';
import { usePalette } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';

import { Card } from '../Card';
import { Message } from '../Message';
import { Text } from '../Text';

/** iOS draws nothing for a very tall text view, so a long bulletin is split across several. */
const MAX_LINES_PER_VIEW = 60;

export function AlertDescription({ alert, place }: { alert: Alert; place: Place }) {
  const palette = usePalette();
  const { hasFailed, retry } = useAlertDescription(place, alert);

  if (alert.description !== undefined) {
    const text = unwrapLines(alert.description) || 'The agency gave no further details.';
    const lines = text.split('\n');
    return (
      <Card style={styles.card}>
        {chunk(lines, MAX_LINES_PER_VIEW).map((viewLines, index) => (
          <Text key={index} selectable>
            {viewLines.join('\n')}
          </Text>
        ))}
      </Card>
    );
  }
  if (hasFailed) {
    return (
      <Message
        icon="document-text-outline"
        title="Couldn't load the full text"
        advice="Check your connection and try again."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return (
    <Card style={styles.loadingCard}>
      <ActivityIndicator aria-label="Loading the full text" color={palette.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING },
  loadingCard: { height: 160, justifyContent: 'center' },
});
