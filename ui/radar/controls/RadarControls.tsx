import { View } from 'react-native';

import type { Place } from '@/core/places/types';
import { formatFrameAge } from '@/core/radar/frameTimes';
import { isLoopLoaded } from '@/core/radar/playback';
import type { RadarLayer } from '@/core/radar/types';
import { joinParts } from '@/core/text';
import { resolveTimezone, type Timestamp } from '@/core/time';
import { formatClockTime } from '@/core/timeFormat';
import { usePlaceForecast } from '@/state/forecasts/hooks';
import { useDisplayOptions, useIsOnline, useNow } from '@/state/hooks';
import type { Playback } from '@/state/radar/usePlayback';
import type { RadarLoop } from '@/state/radar/useRadarLoop';
import { createThemedStyles, usePalette } from '@/theme/appearance';
import { GUTTER } from '@/theme/layout';

import { IconButton } from '../../IconButton';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { Legend } from './Legend';
import { Scrubber } from './Scrubber';

const LAYER_OPTIONS: { value: RadarLayer; label: string }[] = [
  { value: 'rain', label: 'Rain' },
  { value: 'snow', label: 'Snow' },
];

interface RadarControlsProps {
  place: Place;
  loop: RadarLoop;
  playback: Playback;
  layer: RadarLayer;
  onLayerChange(layer: RadarLayer): void;
}

export function RadarControls({ place, loop, playback, layer, onLayerChange }: RadarControlsProps) {
  const styles = useStyles();
  const palette = usePalette();
  const options = useDisplayOptions();
  const now = useNow();
  const isOnline = useIsOnline();
  const timezone = usePlaceForecast(place.id).snapshot?.timezone ?? resolveTimezone(place);

  const { shownTime, isPlaying } = playback;
  const formatTime = (time: Timestamp) => formatClockTime(time, timezone, options);
  const timeText = shownTime === undefined ? undefined : formatTime(shownTime);
  const ageText = shownTime === undefined ? undefined : formatFrameAge(shownTime, now);
  const progressText = isLoopLoaded(loop.frames) ? ageText : 'Loading…';

  return (
    <View style={styles.controls}>
      <View style={styles.header}>
        <View style={styles.time}>
          <Text
            variant="reading"
            tone={timeText ? 'primary' : 'secondary'}
            isTabular
            style={options.uses24HourClock ? styles.clock24Hour : styles.clock12Hour}
          >
            {timeText ?? '--:--'}
          </Text>
          <Text variant="secondary" tone="secondary" style={styles.status}>
            {isOnline ? progressText : 'Offline'}
          </Text>
        </View>
        <SegmentedControl
          label="Radar layer"
          options={LAYER_OPTIONS}
          value={layer}
          onChange={onLayerChange}
        />
      </View>
      <View style={styles.transport}>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? 'pause' : 'play'}
          color={palette.onAction}
          size={20}
          onPress={playback.togglePlayback}
          style={styles.playButton}
        />
        <Scrubber
          frames={loop.frames}
          shownTime={shownTime}
          valueText={joinParts([timeText, ageText]) || 'Loading'}
          formatTime={formatTime}
          onSeek={playback.seekTo}
        />
      </View>
      <Legend layer={layer} units={options.units} hasMask={loop.mask.status !== 'failed'} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  controls: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 10 },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  time: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  // Each is as wide as its longest text, so that the line wraps the same way for every frame.
  clock24Hour: { minWidth: 66 },
  clock12Hour: { minWidth: 112 },
  status: { minWidth: 96 },
  transport: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  playButton: { backgroundColor: palette.action },
}));
