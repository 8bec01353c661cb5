import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePlaceIds } from '@/state/places/hooks';
import type { SearchStatus } from '@/state/places/useCitySearch';
import { usePalette } from '@/theme/appearance';

import { Message } from '../Message';

interface SearchStatusMessageProps {
  status: Exclude<SearchStatus, 'matched'>;
  onRetry(): void;
}

export function SearchStatusMessage({ status, onRetry }: SearchStatusMessageProps) {
  const palette = usePalette();
  const hasPlaces = usePlaceIds().length > 0;

  switch (status) {
    case 'idle':
      return (
        <Message
          icon="earth-outline"
          title={hasPlaces ? 'Find any city or town' : 'Search a city to get started'}
          advice="Type two letters or more. Star a place to keep it one tap away."
        />
      );
    case 'loading':
      return (
        <ActivityIndicator aria-label="Searching" color={palette.action} style={styles.spinner} />
      );
    case 'empty':
      return (
        <Message
          icon="search-outline"
          title="No places match"
          advice="Check the spelling, or try a larger town nearby."
        />
      );
    case 'offline':
      return (
        <Message
          icon="cloud-offline-outline"
          title="Search needs a connection"
          advice="Results will appear as soon as you are back online."
        />
      );
    case 'failed':
      return (
        <Message
          icon="alert-circle-outline"
          title="Couldn't search"
          advice="The city list did not load."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
  }
}

const styles = StyleSheet.create({ spinner: { marginTop: 24 } });
