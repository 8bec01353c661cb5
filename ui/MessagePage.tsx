import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DEFAULT_SKY } from '@/theme/skies';

import { Message } from './Message';
import { SkyBackground } from './SkyBackground';
import { Text } from './Text';
import { useLayout } from './useLayout';

/** A whole-screen message that needs neither the app's state nor a navigator. */
export function MessagePage(props: ComponentProps<typeof Message>) {
  const { columnPadding, contentTop } = useLayout();
  return (
    <>
      <SkyBackground sky={DEFAULT_SKY} />
      <ScrollView
        role="main"
        contentContainerStyle={[styles.content, columnPadding, { paddingVertical: contentTop }]}
      >
        <Text role="heading" variant="title" tone="onSky" style={styles.title}>
          Rainvane
        </Text>
        <Message {...props} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  title: { textAlign: 'center' },
});
