import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  color: string;
  size?: number;
}

export function IconButton({ icon, color, size = 24, style, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
