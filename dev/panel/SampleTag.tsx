import { StyleSheet, View } from 'react-native';

import { useIsFirstFrame } from '@/state/useIsFirstFrame';
import { ON_SKY } from '@/theme/colors';
import { SystemAppearance } from '@/ui/shell/SystemAppearance';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { openPanel, usePanelStore } from './panelStore';
import { SamplePanel } from './SamplePanel';

/** Sits in the strip at the top that every screen leaves free for the status bar. */
export function SampleTag() {
  const { isOpen } = usePanelStore();
  if (useIsFirstFrame()) return null;
  return (
    <SystemAppearance>
      <View role="complementary" style={styles.anchor}>
        <Touchable label="Sample weather" onPress={openPanel} style={styles.tag}>
          <Text variant="tiny" tone="onSky">
            Sample weather
          </Text>
        </Touchable>
      </View>
      {isOpen && <SamplePanel />}
    </SystemAppearance>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, right: 24 },
  tag: {
    paddingHorizontal: 10,
    paddingBottom: 1,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: ON_SKY.panel,
  },
});
