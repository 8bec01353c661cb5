import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/layout';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, style]} />;
}

interface DividerProps {
  /** `row` starts at the card's padding and `inset` ends there too. */
  variant?: 'full' | 'row' | 'inset' | 'vertical';
}

export function Divider({ variant = 'row' }: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.divider, styles[variant]]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderRadius: CARD_RADIUS, backgroundColor: palette.card, boxShadow: palette.cardShadow },
  divider: { backgroundColor: palette.divider },
  full: { height: 1 },
  row: { height: 1, marginLeft: CARD_PADDING },
  inset: { height: 1, marginHorizontal: CARD_PADDING },
  vertical: { width: 1, alignSelf: 'stretch' },
}));
