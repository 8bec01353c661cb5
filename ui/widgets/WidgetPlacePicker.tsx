import { StatusBar } from 'expo-status-bar';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CURRENT_PLACE_ID } from '@/core/places/types';
import { joinParts } from '@/core/text';
import type { WidgetChoice } from '@/core/widgets/format';
import type { WidgetPlacePickerProps } from '@/core/widgets/types';
import { createThemedStyles, usePalette } from '@/theme/appearance';
import { CARD_GAP, CARD_PADDING, GUTTER } from '@/theme/layout';

import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Icon } from '../Icon';
import { ScreenHeader } from '../ScreenHeader';
import { SystemAppearance } from '../shell/SystemAppearance';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useLayout } from '../useLayout';

interface PlaceOptionProps {
  choice: WidgetChoice;
  isSelected: boolean;
  onPress(): void;
}

function PlaceOption({ choice, isSelected, onPress }: PlaceOptionProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinParts([choice.name, choice.detail])}
      onPress={onPress}
      style={styles.option}
    >
      {choice.id === CURRENT_PLACE_ID ? (
        <Icon name="navigate" color={palette.action} />
      ) : (
        <Icon name="star" color={palette.star} />
      )}
      <View style={styles.names}>
        <Text variant="bodyStrong">{choice.name}</Text>
        <Text variant="secondary" tone="secondary">
          {choice.detail}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" color={palette.action} size={24} />}
    </Touchable>
  );
}

function PickerPage({
  choices,
  selectedId,
  hasFailed,
  onSelect,
  onCancel,
}: WidgetPlacePickerProps) {
  const styles = useStyles();
  const { columnPadding } = useLayout();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <View role="main" style={styles.page}>
      <ScreenHeader title="Choose a place">
        <Button label="Cancel" variant="plain" onPress={onCancel} />
      </ScreenHeader>
      {hasFailed && (
        <Text
          role="alert"
          variant="secondaryBold"
          tone="high"
          style={[columnPadding, styles.error]}
        >
          {"Couldn't set up the widget. Try again."}
        </Text>
      )}
      <ScrollView contentContainerStyle={[columnPadding, { paddingBottom }]}>
        <Card role="radiogroup" aria-label="Widget place">
          {choices.map((choice, index) => (
            <Fragment key={choice.id}>
              {index > 0 && <Divider />}
              <PlaceOption
                choice={choice}
                isSelected={choice.id === selectedId}
                onPress={() => onSelect(choice.id)}
              />
            </Fragment>
          ))}
        </Card>
        <Text variant="secondary" tone="secondary" style={styles.hint}>
          Star a place in Rainvane to add it to this list.
        </Text>
      </ScrollView>
    </View>
  );
}

/** The root of Android's widget configuration activity, which runs outside the router. */
export function WidgetPlacePicker(props: WidgetPlacePickerProps) {
  return (
    <SafeAreaProvider>
      <SystemAppearance>
        <StatusBar />
        <PickerPage {...props} />
      </SystemAppearance>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  names: { flex: 1 },
  error: { marginBottom: CARD_GAP },
  hint: { marginTop: CARD_GAP, marginHorizontal: 8 },
}));
