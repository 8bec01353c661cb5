import { use, useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { FocusableContext } from './focusableContext';

/** A pointer that travels further than this has swiped or dragged, not pressed. */
const MAX_PRESS_TRAVEL = 16;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Called when a finger or a mouse goes down, but not for a key or a screen reader. */
  onPointerPressIn?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A press by keyboard has no position. */
function getPointerPosition({ nativeEvent }: Partial<GestureResponderEvent>) {
  if (nativeEvent?.pageX === undefined) return undefined;
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

export function Touchable({ label, onPress, onPointerPressIn, style, ...rest }: TouchableProps) {
  const isFocusable = use(FocusableContext);
  const startPosition = useRef<ReturnType<typeof getPointerPosition>>(undefined);

  function handlePressIn(event: GestureResponderEvent) {
    startPosition.current = getPointerPosition(event);
    if (startPosition.current) onPointerPressIn?.();
  }

  function handlePress(event: GestureResponderEvent) {
    const start = startPosition.current;
    const end = getPointerPosition(event);
    startPosition.current = undefined;
    const travel = start && end ? Math.hypot(end.x - start.x, end.y - start.y) : 0;
    if (travel <= MAX_PRESS_TRAVEL) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={isFocusable ? 0 : -1}
      {...rest}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
