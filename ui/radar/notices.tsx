/** What the card says in place of the controls. They are compact, to leave the map in view. */
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { FailureKind } from '@/core/errors';
import { CURRENT_PLACE_ID } from '@/core/places/types';
import { useHasLocationFailed, useLocationActions, useShownPlaceId } from '@/state/places/hooks';
import { createThemedStyles, usePalette } from '@/theme/appearance';
import { CARD_GAP, CARD_PADDING, PILL_RADIUS } from '@/theme/layout';

import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Message } from '../Message';
import { openSearch } from '../navigation';
import { Text } from '../Text';

export function CoverageNotice() {
  return (
    <Notice
      icon="earth"
      title="Radar covers the US and Canada"
      advice="Choose a place there to see rain and snow on the map."
    />
  );
}

export function FailureNotice({ failure, onRetry }: { failure: FailureKind; onRetry(): void }) {
  return (
    <Notice
      icon="cloud-offline-outline"
      title="Radar unavailable"
      advice={
        failure === 'offline'
          ? 'It will load as soon as you are back online.'
          : 'The radar service is not answering. Try again in a few minutes.'
      }
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function NoPlaceNotice() {
  const isCurrentPlace = useShownPlaceId() === CURRENT_PLACE_ID;
  const hasLocationFailed = useHasLocationFailed();
  const { refreshLocation } = useLocationActions();

  if (!isCurrentPlace) {
    return (
      <Notice
        icon="map-outline"
        title="Radar needs a place"
        advice="Choose one to see the rain and snow around it."
        action={{ label: 'Choose a city', onPress: openSearch }}
      />
    );
  }
  return hasLocationFailed ? (
    <Notice
      icon="navigate-outline"
      title="Can't get location"
      advice="Check that location services are on, or choose another place."
      action={{ label: 'Retry', onPress: () => void refreshLocation() }}
    />
  ) : (
    <Notice
      icon="navigate-outline"
      title="Finding your location"
      advice="The radar will open on where you are."
    />
  );
}

function Notice({ icon, title, advice, action }: ComponentProps<typeof Message>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.message}>
        <View style={styles.icon}>
          <Icon name={icon} color={palette.action} size={24} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="secondary" tone="secondary">
            {advice}
          </Text>
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  notice: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP, padding: CARD_PADDING },
  // The button fills a line of its own, and barely grows when it fits beside the message.
  message: {
    flexGrow: 20,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
  },
  action: { flexGrow: 1, justifyContent: 'center' },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.selection,
  },
  text: { flex: 1, gap: 2 },
}));
