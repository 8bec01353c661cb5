import { StyleSheet, View } from 'react-native';

import { SOURCE_CREDITS } from '@/core/attribution';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { formatUpdateTime } from '@/core/timeFormat';
import { useNow } from '@/state/hooks';
import { ON_SKY } from '@/theme/colors';
import { BANNER_RADIUS } from '@/theme/layout';

import { Icon } from '../Icon';
import { openLink } from '../navigation';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ForecastCardProps } from './types';

/** The time of the last update and the source's credit. All of it links to the legal page. */
export function Footer({ snapshot, options }: Omit<ForecastCardProps, 'moment'>) {
  const credit = SOURCE_CREDITS[snapshot.source];
  const updateText = `Updated ${formatUpdateTime(snapshot.fetchedAt, useNow(), options)}`;
  const linkText = credit.text ?? 'Data sources';

  return (
    <Touchable
      role="link"
      label={joinParts([updateText, credit.note, !credit.text && 'Apple Weather', linkText])}
      onPress={() => openLink(credit.url)}
      style={styles.footer}
    >
      <Text variant="secondary" tone="onSky" style={styles.text}>
        {joinParts([updateText, credit.note], DOT_SEPARATOR)}
      </Text>
      <View style={styles.credit}>
        {!credit.text && (
          <>
            <Icon name="logo-apple" color={ON_SKY.text} size={15} />
            <Text variant="secondaryBold" tone="onSky">{`Weather${DOT_SEPARATOR}`}</Text>
          </>
        )}
        <Text variant="secondary" tone="onSky" style={[styles.text, styles.link]}>
          {linkText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, padding: 10, borderRadius: BANNER_RADIUS, backgroundColor: ON_SKY.panel },
  credit: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
  text: { flexShrink: 1, textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});
