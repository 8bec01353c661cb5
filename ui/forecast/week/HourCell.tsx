import { memo } from 'react';

import type { HourView } from '@/core/forecast/hours';
import { createThemedStyles } from '@/theme/appearance';

import { ConditionIcon } from '../../ConditionIcon';
import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';
import { ChanceText } from './ChanceText';

export const HourCell = memo(function HourCell({ hour, width }: { hour: HourView; width: number }) {
  const styles = useStyles();
  return (
    <SpokenGroup
      label={hour.spokenLabel}
      style={[styles.cell, hour.isNow && styles.nowCell, { minWidth: width }]}
    >
      <Text variant="secondary" tone="secondary">
        {hour.label}
      </Text>
      <ConditionIcon name={hour.icon} size={30} />
      <Text variant="bodyBold" isTabular>
        {hour.temperature}
      </Text>
      <ChanceText chance={hour.chance} />
      <Text variant="caption" tone="secondary">
        {hour.wind}
      </Text>
    </SpokenGroup>
  );
});

const useStyles = createThemedStyles((palette) => ({
  cell: { alignItems: 'center', gap: 2, paddingVertical: 7, borderRadius: 16 },
  nowCell: { backgroundColor: palette.selection },
}));
