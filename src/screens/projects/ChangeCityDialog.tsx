import type { ReactElement } from 'react';

import { formatCityName, type City } from '../../catalog/cities';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { LocalConditions } from '../../domain/project';
import { localConditionLabels } from '../../reports/designConditionRows';
import { useUnitSystem } from '../../store/AppContext';
import { getTransferableConditions, type LocalConditionsAction } from '../../templates/changeCity';
import { formatQuantity } from '../../units/formatQuantity';
import { localConditionInputs } from './localConditionInputs';

interface ChangeCityDialogProps {
  city: City;
  localConditions: LocalConditions;
  onConfirm: (action: LocalConditionsAction) => void;
  onDismiss: () => void;
}

/** Compares the conditions that the user entered with those of the new `city`. */
export function ChangeCityDialog({
  city,
  localConditions,
  onConfirm,
  onDismiss,
}: ChangeCityDialogProps): ReactElement {
  const unitSystem = useUnitSystem();
  const cityName = formatCityName(city);
  const elevation = formatQuantity(city.elevationFt, 'elevation', unitSystem);
  const transferableConditions = getTransferableConditions(localConditions);
  const comparisons = localConditionInputs.flatMap(({ key, rule }) => {
    const enteredValue = transferableConditions[key];
    if (enteredValue === undefined) return [];
    const enteredText = formatQuantity(enteredValue, rule.kind, unitSystem);
    const cityText = formatQuantity(city[key], rule.kind, unitSystem);
    return { label: localConditionLabels[key], text: `Yours ${enteredText} · City ${cityText}` };
  });

  if (comparisons.length === 0) {
    return (
      <ConfirmDialog
        title="Replace the elevation you entered?"
        message={`${cityName} is at ${elevation}.`}
        actions={[{ label: 'Change city', onPress: () => onConfirm('discard') }]}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Keep your own values?"
      message={`Either way, the elevation becomes ${elevation}, as in ${cityName}.`}
      actions={[
        { label: 'Keep my values', onPress: () => onConfirm('keep') },
        { label: 'Use the city’s values', onPress: () => onConfirm('discard') },
      ]}
      onDismiss={onDismiss}
    >
      {comparisons.map(({ label, text }) => (
        <Card key={label} accessible variant="inset">
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="rowTitle">{text}</AppText>
        </Card>
      ))}
    </ConfirmDialog>
  );
}
