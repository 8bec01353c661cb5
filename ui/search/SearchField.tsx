import { useRef } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, usePalette } from '@/theme/appearance';
import { GUTTER, PILL_RADIUS } from '@/theme/layout';
import { FONTS } from '@/theme/typography';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" color={palette.secondary} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search"
        placeholder="City or town"
        placeholderTextColor={palette.secondary}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear"
          icon="close-circle"
          color={palette.secondary}
          size={19}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 8,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
