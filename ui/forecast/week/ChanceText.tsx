import type { StyleProp, TextStyle } from 'react-native';

import type { ChanceView } from '@/core/forecast/chance';

import { Text } from '../../Text';

export function ChanceText({
  chance,
  style,
}: {
  chance: ChanceView;
  style?: StyleProp<TextStyle>;
}) {
  return (
    <Text
      variant={chance.isNotable ? 'secondaryBold' : 'secondary'}
      tone={chance.isNotable ? 'chance' : 'secondary'}
      style={style}
    >
      {chance.label}
    </Text>
  );
}
