import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import type { City } from '@/core/places/types';
import { usePlaceActions } from '@/state/places/hooks';
import { useCitySearch } from '@/state/places/useCitySearch';
import { CARD_GAP } from '@/theme/layout';

import { Button } from '../Button';
import { dismissToForecast, goBack } from '../navigation';
import { Screen } from '../Screen';
import { useLayout } from '../useLayout';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchStatusMessage } from './SearchStatusMessage';

export function SearchScreen() {
  const { columnPadding, contentTop, contentBottom } = useLayout();
  const { openCity } = usePlaceActions();
  const [text, setText] = useState('');
  const { status, matches, findFirstMatch } = useCitySearch(text);

  function showCity(city: City) {
    Keyboard.dismiss();
    openCity(city);
    dismissToForecast();
  }

  async function showFirstMatch() {
    const match = await findFirstMatch();
    if (match) showCity(match.city);
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.header, columnPadding, { paddingTop: contentTop }]}>
          <SearchField value={text} onChangeText={setText} onSubmit={showFirstMatch} />
          <Button label="Done" variant="plain" onPress={goBack} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnPadding, { paddingBottom: contentBottom }]}
        >
          {status === 'matched' ? (
            <SearchResults matches={matches} onOpen={showCity} />
          ) : (
            <SearchStatusMessage status={status} onRetry={findFirstMatch} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: CARD_GAP },
});
