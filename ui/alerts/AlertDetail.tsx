import { ScrollView, StyleSheet, View } from 'react-native';

import { isUrgentAlert } from '@/core/alerts/active';
import { getAlertLink, SEVERITY_LABELS } from '@/core/alerts/labels';
import type { Alert } from '@/core/alerts/types';
import type { Place } from '@/core/places/types';
import { DOT_SEPARATOR } from '@/core/text';
import type { Timestamp } from '@/core/time';
import { formatDayAndTime, formatZoneName } from '@/core/timeFormat';
import { useDisplayOptions, useNow } from '@/state/hooks';
import { SEVERITY_COLORS } from '@/theme/colors';
import { CARD_GAP, CARD_PADDING } from '@/theme/layout';

import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { goBack, openLink } from '../navigation';
import { Screen } from '../Screen';
import { SpokenGroup } from '../SpokenGroup';
import { Text } from '../Text';
import { useLayout } from '../useLayout';
import { AlertDescription } from './AlertDescription';

interface AlertDetailProps {
  alert: Alert;
  place: Place;
  timezone: string;
}

export function AlertDetail({ alert, place, timezone }: AlertDetailProps) {
  const now = useNow();
  const options = useDisplayOptions();
  const { columnPadding, contentTop, tabBarBottom } = useLayout();
  const { background: backgroundColor, text: color } = SEVERITY_COLORS[alert.severity];
  const link = getAlertLink(alert);
  const formatTime = (time: Timestamp) =>
    `${formatDayAndTime(time, now, timezone, options)} ${formatZoneName(time, timezone)}`;

  return (
    <Screen statusBarStyle={isUrgentAlert(alert) ? 'light' : 'dark'}>
      <View style={[styles.toolbar, columnPadding, { paddingTop: contentTop, backgroundColor }]}>
        <IconButton
          label="Back"
          icon="chevron-back"
          color={color}
          onPress={goBack}
          style={styles.back}
        />
      </View>
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={{ paddingBottom: tabBarBottom }}
      >
        <View style={[styles.header, columnPadding, { backgroundColor }]}>
          <View style={styles.severity}>
            <Icon name="warning" color={color} size={15} />
            <Text variant="smallCaps" style={[styles.shrink, { color }]}>
              {SEVERITY_LABELS[alert.severity] + DOT_SEPARATOR + place.name}
            </Text>
          </View>
          <Text role="heading" variant="title" style={{ color }}>
            {alert.headline}
          </Text>
        </View>
        <View style={[styles.body, columnPadding]}>
          <Card>
            <FactRow title="Issued by" value={alert.agency} />
            <Divider />
            <FactRow title="Effective" value={formatTime(alert.effective)} />
            <Divider />
            <FactRow
              title="Expires"
              value={alert.expires === undefined ? 'Not given' : formatTime(alert.expires)}
            />
          </Card>
          <AlertDescription alert={alert} place={place} />
          {link && <Button label="Open the official alert" onPress={() => openLink(link)} />}
        </View>
      </ScrollView>
    </Screen>
  );
}

function FactRow({ title, value }: { title: string; value: string }) {
  return (
    <SpokenGroup label={`${title} ${value}`} style={styles.fact}>
      <Text tone="secondary">{title}</Text>
      <Text variant="bodyStrong" style={styles.factValue}>
        {value}
      </Text>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a seam above the header at fractional pixel densities.
  toolbar: { alignItems: 'flex-start', marginBottom: -1, paddingBottom: 9 },
  back: { backgroundColor: 'rgba(0, 0, 0, 0.2)' },
  header: {
    gap: 6,
    paddingTop: 10,
    paddingBottom: 22,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
  },
  severity: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  body: { gap: CARD_GAP, paddingVertical: CARD_GAP },
  fact: { flexDirection: 'row', gap: 16, paddingHorizontal: CARD_PADDING, paddingVertical: 17 },
  factValue: { flex: 1, textAlign: 'right' },
});
