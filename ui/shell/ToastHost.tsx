import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-root-toast';

import { joinParts } from '@/core/text';
import { useNotice } from '@/state/hooks';
import { useLastRemovedPlace, usePlaceActions } from '@/state/places/hooks';
import { createThemedStyles } from '@/theme/appearance';
import { CARD_RADIUS, GUTTER, MIN_TOUCH_SIZE } from '@/theme/layout';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useLayout } from '../useLayout';

/** Shows the current notice, or else the latest removal that can be undone. */
export function ToastHost() {
  const notice = useNotice();
  const removedPlace = useLastRemovedPlace();
  const { undoRemoval } = usePlaceActions();

  if (notice) return <ToastPill text={notice} />;
  if (!removedPlace) return null;
  return <ToastPill text={`Removed ${removedPlace.name}`} onUndo={undoRemoval} />;
}

function ToastPill({ text, onUndo }: { text: string; onUndo?(): void }) {
  const styles = useStyles();
  const { isWide, contentTop, contentBottom, forecastWidth } = useLayout();
  // In the two-column layout, the bottom center holds the radar's controls.
  const isAtTop = usePathname() === '/' && isWide;
  useEffect(() => {
    // The library lifts a toast above the keyboard on iOS only.
    if (Platform.OS === 'android') Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  // The library may deliver no touch to the toast's content, so a press anywhere on it undoes.
  return (
    <Toast
      visible
      position={isAtTop ? contentTop : -contentBottom}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      onPress={onUndo}
      accessibilityLabel={joinParts([text, onUndo && 'Undo'])}
      containerStyle={[styles.toast, { width: forecastWidth - 4 * GUTTER }]}
    >
      <Text variant="bodyStrong" tone="onSky" style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        <Touchable label="Undo" onPress={onUndo} style={styles.undo}>
          <Text variant="bodyBold" tone="onSkyAccent">
            Undo
          </Text>
        </Touchable>
      )}
    </Toast>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 0,
    paddingHorizontal: 22,
    paddingVertical: 0,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.toast,
    boxShadow: palette.floatingShadow,
  },
  text: { flex: 1, paddingVertical: 13 },
  undo: { minWidth: MIN_TOUCH_SIZE, paddingVertical: 13, pointerEvents: 'auto' },
}));
