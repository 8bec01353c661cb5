import Constants from 'expo-constants';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ATTRIBUTION_URLS } from '@/core/attribution';
import { DOT_SEPARATOR } from '@/core/text';
import { UNIT_LABELS, type Units } from '@/core/units';
import { useSettings } from '@/state/hooks';
import { useLocationActions, useLocationPermission } from '@/state/places/hooks';
import { useServices } from '@/state/services';

import { Divider } from '../Card';
import { openLink } from '../navigation';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { useLayout } from '../useLayout';
import { SettingsLink, SettingsValue } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS: { value: Units; label: string }[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Not allowed', unknown: 'Not asked yet' };

const DATA_SOURCES = [
  {
    icon: 'partly-sunny',
    title: 'Apple Weather',
    subtitle: 'Forecasts and alerts',
    url: ATTRIBUTION_URLS.appleWeather,
  },
  {
    icon: 'radio',
    title: 'Environment and Climate Change Canada',
    subtitle: 'Radar and backup forecasts',
    url: ATTRIBUTION_URLS.eccc,
  },
  {
    icon: 'map',
    title: 'GeoNames',
    subtitle: 'City list on this device, CC BY 4.0',
    url: ATTRIBUTION_URLS.geoNames,
  },
  {
    icon: 'time',
    title: '© OpenStreetMap contributors',
    subtitle: 'Time zones of remote areas, ODbL',
    url: ATTRIBUTION_URLS.openStreetMap,
  },
] as const;

export function SettingsScreen() {
  const { columnPadding, contentBottom } = useLayout();
  const { units, setUnits } = useSettings();
  const { location } = useServices();
  const permission = useLocationPermission();
  const { enableLocation } = useLocationActions();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        contentContainerStyle={[styles.content, columnPadding, { paddingBottom: contentBottom }]}
      >
        <SettingsSection title="Units">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={setUnits}
            style={styles.unitControl}
          />
          <Text variant="secondary" tone="secondary" style={styles.unitList}>
            {Object.values(UNIT_LABELS[units]).join(DOT_SEPARATOR)}
          </Text>
        </SettingsSection>

        <SettingsSection title="Location">
          <SettingsValue icon="navigate" title="Permission" value={PERMISSION_LABELS[permission]} />
          <Divider />
          {/* System settings list the permission only after the app has asked for it. */}
          {permission === 'unknown' ? (
            <SettingsLink icon="options" title="Enable location" onPress={enableLocation} />
          ) : (
            <SettingsLink
              icon="options"
              title="Open system settings"
              onPress={location.openSystemSettings}
            />
          )}
        </SettingsSection>

        <SettingsSection title="Data sources">
          {DATA_SOURCES.map(({ url, ...source }, index) => (
            <Fragment key={url}>
              {index > 0 && <Divider />}
              <SettingsLink {...source} onPress={() => openLink(url)} />
            </Fragment>
          ))}
        </SettingsSection>

        <Text variant="secondary" tone="secondary" style={styles.about}>
          {`Rainvane ${Constants.expoConfig?.version ?? ''}\n`}
          No account. No analytics. Your places stay on this device.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  unitControl: { marginHorizontal: 14, marginTop: 14 },
  unitList: { padding: 10, paddingBottom: 13, textAlign: 'center' },
  about: { lineHeight: 20, textAlign: 'center' },
});
