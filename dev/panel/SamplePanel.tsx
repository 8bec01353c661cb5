import { lazy, Suspense, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ON_SKY } from '@/theme/colors';
import { CARD_PADDING, GUTTER, MAX_COLUMN_WIDTH } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { usePreviewStore } from '../previewStore';
import { ChoiceRow } from './ChoiceRow';
import { CHOICE_GROUPS } from './choices';
import { closePanel } from './panelStore';

const WidgetGallery = lazy(() => import('../widgets/WidgetGallery'));

const SECTION_OPTIONS = [
  { value: 'scenario', label: 'Scenario' },
  { value: 'widgets', label: 'Widgets' },
];

function simulateFreshInstall() {
  localStorage.clear();
  usePreviewStore.setState({ wasPermissionRequested: false });
  window.location.assign('/');
}

function ScenarioChoices() {
  return (
    <>
      <Text variant="secondary" tone="secondary">
        This preview shows invented weather. Each choice restarts the app.
      </Text>
      {CHOICE_GROUPS.map((group) => (
        <ChoiceRow key={group.title} group={group} />
      ))}
      <Button label="Fresh install" onPress={simulateFreshInstall} />
    </>
  );
}

export function SamplePanel() {
  const [section, setSection] = useState('scenario');
  return (
    <Modal transparent aria-label="Sample weather" onRequestClose={closePanel}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" variant="reading" style={styles.title}>
              Sample weather
            </Text>
            <Button label="Close" variant="plain" onPress={closePanel} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            <SegmentedControl
              label="Panel section"
              options={SECTION_OPTIONS}
              value={section}
              onChange={setSection}
            />
            <Suspense>{section === 'widgets' ? <WidgetGallery /> : <ScenarioChoices />}</Suspense>
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: ON_SKY.scrim,
  },
  card: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, maxHeight: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingTop: 8,
  },
  title: { flex: 1 },
  content: { gap: 16, padding: CARD_PADDING, paddingTop: 0 },
});
