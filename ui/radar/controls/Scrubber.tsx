/** A slider over the frames. The platforms' sliders cannot show which frames loaded or failed. */
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findAdjacentFrame, isLoopLoaded } from '@/core/radar/playback';
import type { LoopFrame } from '@/core/radar/types';
import type { Timestamp } from '@/core/time';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { playSelectionHaptic } from '../../haptics';
import { Text } from '../../Text';
import { ScrubberTrack } from './ScrubberTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const ACTION_BY_KEY: Record<string, string | undefined> = {
  ArrowRight: 'increment',
  ArrowUp: 'increment',
  ArrowLeft: 'decrement',
  ArrowDown: 'decrement',
  Home: 'first',
  End: 'last',
};

interface ScrubberProps {
  frames: LoopFrame[];
  shownTime?: Timestamp;
  /** What a screen reader says for `shownTime`. */
  valueText: string;
  formatTime(time: Timestamp): string;
  onSeek(time: Timestamp): void;
}

export function Scrubber({ frames, shownTime, valueText, formatTime, onSeek }: ScrubberProps) {
  const [width, setWidth] = useState(0);
  const lastIndex = Math.max(0, frames.length - 1);
  const shownIndex = frames.findIndex(({ time }) => time === shownTime);
  const labeledIndexes = [0, Math.round(lastIndex / 2), lastIndex];

  function seekToPointer({ x }: { x: number }) {
    const frame = frames[clamp(Math.floor((x / width) * frames.length), 0, lastIndex)];
    if (!frame) return;
    if (frame.image && frame.time !== shownTime) playSelectionHaptic();
    onSeek(frame.time);
  }

  function performAction(action: string) {
    if (shownTime === undefined) return;
    const frame = {
      increment: findAdjacentFrame(frames, shownTime, 1),
      decrement: findAdjacentFrame(frames, shownTime, -1),
      first: frames[0],
      last: frames[lastIndex],
    }[action];
    if (frame) onSeek(frame.time);
  }

  // React Native's types lack `onKeyDown`, so it is spread.
  const keyboardProps = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const action = ACTION_BY_KEY[event.nativeEvent.key];
      if (!action) return;
      event.preventDefault();
      performAction(action);
    },
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToPointer)
    .onUpdate(seekToPointer);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        tabIndex={0}
        // On iOS, `role="slider"` does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Radar time"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={shownIndex === -1 ? lastIndex : shownIndex}
        aria-valuetext={valueText}
        aria-busy={!isLoopLoaded(frames)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        {...keyboardProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <ScrubberTrack frames={frames} shownIndex={shownIndex} />
        <View style={styles.labels}>
          {frames
            .filter((_, index) => labeledIndexes.includes(index))
            .map(({ time }) => (
              <Text
                key={time}
                variant="caption"
                tone="secondary"
                isTabular
                maxFontSizeMultiplier={1.2}
              >
                {formatTime(time)}
              </Text>
            ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 4,
    borderRadius: 8,
    cursor: 'pointer',
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
