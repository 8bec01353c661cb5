import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-root-toast';

import { joinParts } from '@/core/text';
import { useNotice } from '@/state/hooks';
import { useLastRemovedPlace, usePlaceActions } from '@/state/places/hooks';
import { createThemedStyles } from '@/theme/appearance';
import { CARD_RADIUS, GUTTER } from '@/theme/layout';

import { Text } from '../Text';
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
  const { contentBottom, forecastWidth } = useLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  // The library delivers no touch to the toast's content, so the whole toast is the Undo button.
  return (
    <Toast
      visible
      position={-contentBottom}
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
        <View role="button" tabIndex={-1}>
          <Text variant="bodyBold" tone="onSkyAccent">
            Undo
          </Text>
        </View>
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
    paddingVertical: 13,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.toast,
    boxShadow: palette.floatingShadow,
  },
  text: { flex: 1 },
}));
