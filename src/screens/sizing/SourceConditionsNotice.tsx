import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import type { CapacityConditions, EquipmentOption } from '../../domain/sizingPlan';
import { describeSourceConditions, SOURCE_CONDITIONS_TITLE } from '../../reports/sizing/optionText';
import { useUnitSystem } from '../../store/AppContext';

interface SourceConditionsNoticeProps {
  option: Partial<EquipmentOption>;
  site: CapacityConditions;
  onConfirm: () => void;
}

/** Renders nothing unless `option` was copied from a project whose conditions differ from `site`. */
export function SourceConditionsNotice({
  option,
  site,
  onConfirm,
}: SourceConditionsNoticeProps): ReactElement | null {
  const message = describeSourceConditions(option, site, useUnitSystem());
  if (message === undefined) return null;
  return (
    <Notice tone="warning" title={SOURCE_CONDITIONS_TITLE} message={message}>
      <Chip label="I checked them" icon="check" onPress={onConfirm} />
    </Notice>
  );
}
