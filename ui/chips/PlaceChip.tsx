import { memo } from 'react';

import type { Alert } from '@/core/alerts/types';
import type { ForecastSummary } from '@/core/forecast/summary';
import { joinParts } from '@/core/text';
import { MISSING_VALUE } from '@/core/units';
import { useActiveAlerts, usePlaceForecast, useSummary } from '@/state/forecasts/hooks';
import { useIsShownPlace, useIsTemporary, usePlaceLabel } from '@/state/places/hooks';

import { AlertBadge } from '../alerts/AlertBadge';
import { ConditionIcon } from '../ConditionIcon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useSwitchPlace } from '../useSwitchPlace';
import { Chip, getChipTextColor, type ChipProps } from './Chip';

interface PlaceChipProps extends Pick<ChipProps, 'isOpaque'> {
  placeId: string;
  onWidthChange(placeId: string, width: number): void;
}

/** Subscribes to the place's data but not to the selection, so a switch does not re-render it. */
export const PlaceChip = memo(function PlaceChip(props: PlaceChipProps) {
  const { placeId } = props;
  const label = usePlaceLabel(placeId);
  const isTemporary = useIsTemporary(placeId);
  const { snapshot } = usePlaceForecast(placeId);
  const summary = useSummary(snapshot);
  const [topAlert] = useActiveAlerts(snapshot);
  return (
    <PlaceChipView
      {...props}
      label={label}
      isTemporary={isTemporary}
      summary={summary}
      topAlert={topAlert}
    />
  );
});

interface PlaceChipViewProps extends PlaceChipProps {
  label: string;
  isTemporary: boolean;
  summary?: ForecastSummary;
  topAlert?: Alert;
}

function PlaceChipView(props: PlaceChipViewProps) {
  const { placeId, label, isTemporary, summary, topAlert, isOpaque, onWidthChange } = props;
  const isSelected = useIsShownPlace(placeId);
  const switchPlace = useSwitchPlace();
  const color = getChipTextColor(isSelected);

  return (
    <Chip
      title={label}
      spokenLabel={joinParts([
        label,
        summary?.spokenConditions,
        topAlert?.headline,
        isTemporary && 'not starred',
      ])}
      isSelected={isSelected}
      isOpaque={isOpaque}
      onPress={() => switchPlace(placeId)}
      onWidthChange={(width) => onWidthChange(placeId, width)}
      badge={topAlert && <AlertBadge severity={topAlert.severity} />}
    >
      {summary && (
        <ConditionIcon name={summary.icon} size={18} background={isSelected ? 'light' : 'sky'} />
      )}
      <Text variant="bodyBold" style={{ color }}>
        {summary?.temperature ?? MISSING_VALUE}
      </Text>
      {isTemporary && <Icon name="star-outline" color={color} size={14} />}
    </Chip>
  );
}
