import { createContext, use } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import { AnimatedView } from './AnimatedView';

/** `false` during the app's first frame, which is drawn before Reanimated is loaded. */
export const MotionReadyContext = createContext(true);

interface MotionViewProps extends ViewProps {
  /** A Reanimated CSS transition or animation. */
  motion: CSSStyle<ViewStyle> | false;
}

export function MotionView({ motion, style, ...rest }: MotionViewProps) {
  if (!use(MotionReadyContext)) return <View {...rest} style={style} />;
  return <AnimatedView {...rest} style={[style, motion]} />;
}
