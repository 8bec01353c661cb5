import AsyncStorage from '@react-native-async-storage/async-storage';
import { View } from 'react-native';

import { writeCurrentPlace } from '@/core/places/storage';
import { createThemedStyles } from '@/theme/appearance';
import { PILL_RADIUS } from '@/theme/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { usePreviewStore, type PreviewState } from '../previewStore';
import { browserCache } from '../standIns/cache';
import type { Choice, ChoiceGroup } from './choices';

function isChoiceActive({ state }: Choice, current: PreviewState): boolean {
  const keys = Object.keys(state) as (keyof PreviewState)[];
  return keys.every((key) => state[key] === current[key]);
}

/** Restarts the app under `choice`, since the app has no hook for changing it while it runs. */
async function applyChoice({ clearsCache }: ChoiceGroup, { state }: Choice) {
  usePreviewStore.setState(state);
  if (clearsCache)
    await Promise.all((await browserCache.getAllKeys()).map(browserCache.removeItem));
  // A stored fix would hide a slow or failed one.
  if (state.locationMode) await writeCurrentPlace(AsyncStorage, undefined);
  window.location.reload();
}

export function ChoiceRow({ group }: { group: ChoiceGroup }) {
  const styles = useStyles();
  const previewState = usePreviewStore();
  return (
    <View style={styles.group}>
      <Text variant="smallCaps" tone="secondary">
        {group.title}
      </Text>
      <View role="radiogroup" aria-label={group.title} style={styles.choices}>
        {group.choices.map((choice) => {
          const isActive = isChoiceActive(choice, previewState);
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isActive}
              label={choice.label}
              onPress={() => applyChoice(group, choice)}
              style={[styles.choice, isActive && styles.activeChoice]}
            >
              <Text variant="label" tone={isActive ? 'onAction' : 'primary'}>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: 8 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.page,
  },
  activeChoice: { backgroundColor: palette.action },
}));
