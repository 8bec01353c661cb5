import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/theme/layout';

import { Text } from './Text';
import { useLayout } from './useLayout';

/** A tab's title below the status bar, with `children` at its right. */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { columnPadding, contentTop } = useLayout();
  return (
    <View style={[styles.header, columnPadding, { paddingTop: contentTop }]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: CARD_GAP },
  title: { flex: 1, paddingLeft: 4, paddingVertical: 5 },
});
