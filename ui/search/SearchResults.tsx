import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatArea } from '@/core/places/labels';
import type { City, CityMatch } from '@/core/places/types';
import { joinParts } from '@/core/text';
import { usePalette } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';
import { FONTS } from '@/theme/typography';

import { Card, Divider } from '../Card';
import { StarButton } from '../StarButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SearchResultsProps {
  matches: CityMatch[];
  onOpen(city: City): void;
}

export function SearchResults({ matches, onOpen }: SearchResultsProps) {
  return (
    <Card>
      {matches.map((match, index) => (
        <Fragment key={`${match.city.name} ${match.city.lat} ${match.city.lon}`}>
          {index > 0 && <Divider />}
          <ResultRow match={match} onPress={() => onOpen(match.city)} />
        </Fragment>
      ))}
    </Card>
  );
}

function ResultRow({ match, onPress }: { match: CityMatch; onPress(): void }) {
  const palette = usePalette();
  const { city } = match;
  const { start, end } = match.matchedRange ?? { start: 0, end: 0 };
  const area = formatArea(city);

  return (
    <View style={styles.row}>
      <Touchable label={joinParts([city.name, area])} onPress={onPress} style={styles.result}>
        <Text>
          {city.name.slice(0, start)}
          <Text style={styles.matchedText}>{city.name.slice(start, end)}</Text>
          {city.name.slice(end)}
        </Text>
        <Text variant="secondary" tone="secondary">
          {area}
        </Text>
      </Touchable>
      <StarButton city={city} color={palette.secondary} starredColor={palette.star} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  result: { flex: 1, paddingLeft: CARD_PADDING, paddingVertical: 10 },
  matchedText: { fontFamily: FONTS.bold },
});
