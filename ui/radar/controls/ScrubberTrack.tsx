import { range } from 'es-toolkit/math';
import { View } from 'react-native';

import { FRAME_COUNT } from '@/core/radar/frameTimes';
import type { LoopFrame } from '@/core/radar/types';
import { createThemedStyles } from '@/theme/appearance';
import { ON_SKY } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/layout';

const THUMB_SIZE = 20;
const SEGMENT_HEIGHT = 6;

/** One segment per frame: a thin line while it loads, a bar once it is ready, a dot if it failed. */
export function ScrubberTrack({ frames, shownIndex }: { frames: LoopFrame[]; shownIndex: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {range(frames.length || FRAME_COUNT).map((index) => {
        const status = frames[index]?.status ?? 'loading';
        const isElapsed = status === 'ready' && index <= shownIndex;
        const isShown = index === shownIndex;
        return (
          <View key={index} style={[styles.cell, isShown && styles.shownCell]}>
            <View style={[styles.segment, styles[status], isElapsed && styles.elapsed]} />
            {isShown && <View style={styles.thumb} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: THUMB_SIZE + 2, flexDirection: 'row', gap: 3, pointerEvents: 'none' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shownCell: { zIndex: 1 },
  segment: { borderRadius: PILL_RADIUS, backgroundColor: palette.track },
  loading: { width: '100%', height: 2 },
  ready: { width: '100%', height: SEGMENT_HEIGHT },
  failed: { width: 4, height: 4, backgroundColor: palette.secondary },
  elapsed: { backgroundColor: palette.action },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 5,
    borderRadius: PILL_RADIUS,
    borderColor: palette.action,
    backgroundColor: ON_SKY.text,
  },
}));
