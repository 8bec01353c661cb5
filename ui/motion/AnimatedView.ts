import Animated from 'react-native-reanimated';

/** A named export, because Metro loads a default import at once instead of at its first use. */
export const AnimatedView = Animated.View;
