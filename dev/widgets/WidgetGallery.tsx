/** Draws the widgets from the timelines that the app wrote to the shared cache. */
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HOUR_MS } from '@/core/time';
import { resolveChoiceId } from '@/core/widgets/choices';
import { selectFrame } from '@/core/widgets/frame';
import { readTimeline, readWidgetChoices } from '@/core/widgets/sharedCache';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { browserWidgets, useGalleryStore } from './browserWidgets';
import { WidgetPreviews } from './WidgetPreviews';

/** How many hours the app has been closed when the widgets are drawn. */
const ELAPSED_HOUR_OPTIONS = [
  { value: '0', label: 'Now' },
  { value: '3', label: '+3 h' },
  { value: '12', label: '+12 h' },
  { value: '25', label: '+25 h' },
];

async function readGallery(chosenId: string | null) {
  const choices = await readWidgetChoices(browserWidgets.sharedCache);
  const choiceIds = choices.map(({ id }) => id);
  return {
    placeOptions: choices.map(({ id, name }) => ({ value: id, label: name })),
    placeId: resolveChoiceId(chosenId, choiceIds),
    timeline: await readTimeline(browserWidgets.sharedCache, chosenId),
    readTime: Date.now(),
  };
}

export default function WidgetGallery() {
  const { chosenId, reloadCount } = useGalleryStore();
  const [gallery, setGallery] = useState<Awaited<ReturnType<typeof readGallery>>>();
  const [elapsedHours, setElapsedHours] = useState('0');

  useEffect(() => {
    void readGallery(chosenId).then(setGallery);
  }, [chosenId, reloadCount]);

  if (!gallery) return null;
  const time = gallery.readTime + Number(elapsedHours) * HOUR_MS;
  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.grow}>
        <SegmentedControl
          label="Widget place"
          options={gallery.placeOptions}
          value={gallery.placeId}
          onChange={(placeId) => useGalleryStore.setState({ chosenId: placeId })}
          style={styles.grow}
        />
      </ScrollView>
      <SegmentedControl
        label="Widget time"
        options={ELAPSED_HOUR_OPTIONS}
        value={elapsedHours}
        onChange={setElapsedHours}
      />
      <WidgetPreviews frame={selectFrame(gallery.timeline, time, browserWidgets.theme)} />
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
