import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/state/hooks';
import { useLocationActions } from '@/state/places/hooks';
import { usePalette } from '@/theme/appearance';
import { CARD_GAP } from '@/theme/layout';
import { DEFAULT_SKY } from '@/theme/skies';
import { FONTS } from '@/theme/typography';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { SkyBackground } from '../SkyBackground';
import { Text } from '../Text';
import { useLayout } from '../useLayout';
import { Mark } from './Mark';

/** In a shorter window, the mark gives way so that both buttons stay in view. */
const MARK_MIN_WINDOW_HEIGHT = 640;

export function WelcomeScreen() {
  const palette = usePalette();
  const { columnPadding, contentTop, tabBarBottom } = useLayout();
  const { completeOnboarding } = useSettings();
  const { requestPermission } = useLocationActions();
  const isShort = useWindowDimensions().height < MARK_MIN_WINDOW_HEIGHT;
  const verticalPadding = { paddingTop: contentTop, paddingBottom: tabBarBottom + CARD_GAP };

  return (
    <Screen statusBarStyle="light">
      <SkyBackground sky={DEFAULT_SKY} />
      <ScrollView contentContainerStyle={[styles.content, columnPadding, verticalPadding]}>
        <View style={styles.identity}>
          {!isShort && <Mark size={120} />}
          <Text role="heading" variant="display" tone="onSky" style={styles.name}>
            Rainvane
          </Text>
          {!isShort && (
            <Text variant="lead" tone="onSky">
              Your places, one tap apart
            </Text>
          )}
        </View>
        <Card style={styles.card}>
          <Text variant="reading">Weather where you are</Text>
          <Text tone="secondary">
            Rainvane uses your location to show the local forecast, alerts and radar.
          </Text>
          <View style={styles.privacy}>
            <Icon name="shield-checkmark" color={palette.action} size={22} />
            <Text variant="secondary" tone="secondary" style={styles.privacyText}>
              No account, no tracking. Only a rounded position goes to the weather service.
            </Text>
          </View>
          <View>
            <Button label="Allow" onPress={() => requestPermission().finally(completeOnboarding)} />
            <Button label="Search instead" variant="plain" onPress={completeOnboarding} />
          </View>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 12 },
  name: { marginTop: 14, marginBottom: 4, fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46 },
  card: { gap: 10, padding: 22, paddingBottom: 10 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 2, marginBottom: 10 },
  privacyText: { flex: 1 },
});
