import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getNearestAngle } from '@/core/forecast/wind';
import { usePalette } from '@/theme/appearance';
import { TRANSITION_MS } from '@/theme/layout';
import { ARROW_PATH } from '@/theme/mark';

import { MotionView } from '../../motion/MotionView';
import { useCanAnimate } from '../../motion/useCanAnimate';
import { PageActiveContext } from '../pager/pageState';
import { CompassDial, DIAL_SVG_PROPS } from './CompassDial';

/** A 45° sector under the arrow's tail. */
const TAIL_SECTOR_PATH = 'M50 50L68.8 95.3A49 49 0 0 1 31.2 95.3Z';

const SWAY = { minDeg: 1.5, maxDeg: 8, degPerKph: 0.25 };

interface VaneProps {
  /** The direction the wind comes from. */
  directionDeg?: number;
  gustExcessKph: number;
}

export function Vane({ directionDeg, gustExcessKph }: VaneProps) {
  return (
    <View aria-hidden>
      {directionDeg !== undefined && (
        <Arrow directionDeg={directionDeg} gustExcessKph={gustExcessKph} />
      )}
      <CompassDial />
    </View>
  );
}

function createSwayKeyframes(gustExcessKph: number) {
  const swayDeg = Math.min(SWAY.maxDeg, SWAY.minDeg + gustExcessKph * SWAY.degPerKph);
  return {
    '25%': { transform: [{ rotate: `${swayDeg}deg` }] },
    '45%': { transform: [{ rotate: `${-swayDeg / 2}deg` }] },
    '60%': { transform: [{ rotate: `${swayDeg / 2}deg` }] },
    '80%': { transform: [{ rotate: `${-swayDeg}deg` }] },
  };
}

/** Flies with the wind: its tail is at the wind's origin. */
function Arrow({ directionDeg, gustExcessKph }: Required<VaneProps>) {
  const palette = usePalette();
  const isActive = use(PageActiveContext);
  const canAnimate = useCanAnimate();

  const [rotationDeg, setRotationDeg] = useState((directionDeg + 180) % 360);
  const nextRotationDeg = getNearestAngle(rotationDeg, directionDeg + 180);
  if (nextRotationDeg !== rotationDeg) setRotationDeg(nextRotationDeg);

  const rotation = { transform: [{ rotate: `${rotationDeg}deg` }] };
  const sway = { ...motions.sway, animationName: createSwayKeyframes(gustExcessKph) };

  return (
    <MotionView motion={canAnimate && motions.turn} style={[StyleSheet.absoluteFill, rotation]}>
      <Svg {...DIAL_SVG_PROPS}>
        <Path d={TAIL_SECTOR_PATH} fill={palette.action} fillOpacity={0.16} />
      </Svg>
      <MotionView motion={isActive && canAnimate && sway} style={StyleSheet.absoluteFill}>
        <Svg {...DIAL_SVG_PROPS}>
          <Path d={ARROW_PATH} fill={palette.action} />
        </Svg>
      </MotionView>
    </MotionView>
  );
}

const motions = {
  turn: { transitionProperty: 'transform', transitionDuration: TRANSITION_MS },
  sway: {
    animationDuration: 4200,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
} as const;
