import { StyleSheet, View, type ViewProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DESTRUCTIVE_COLOR, ON_SKY } from '@/theme/colors';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/layout';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** A release beyond this distance deletes; a shorter swipe springs back. */
const DELETE_THRESHOLD = 96;

function renderDeleteBackground() {
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash" color={ON_SKY.text} size={17} />
      <Text variant="bodyBold" tone="onSky">
        Delete
      </Text>
    </View>
  );
}

interface SwipeToDeleteProps extends Pick<ViewProps, 'style' | 'children'> {
  onDelete(): void;
}

export function SwipeToDelete({ onDelete, style, children }: SwipeToDeleteProps) {
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={onDelete}
      containerStyle={[styles.container, style]}
      childrenContainerStyle={styles.foreground}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: CARD_RADIUS },
  // Opaque, so that the red background does not show through a pressed card.
  foreground: { borderRadius: CARD_RADIUS + 2, backgroundColor: ON_SKY.panel },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: CARD_PADDING,
    backgroundColor: DESTRUCTIVE_COLOR,
  },
});
