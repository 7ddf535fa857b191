import { useState, type PropsWithChildren, type ReactElement } from 'react';

import {
  findConstruction,
  type Construction,
  type ConstructionCategory,
} from '../../catalog/constructions';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { PickerField } from '../../components/fields/PickerField';
import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import { useUnitSystem } from '../../store/AppContext';
import { getUnitLabel } from '../../units/conversions';
import { formatQuantity } from '../../units/formatQuantity';
import { ConstructionSheet } from './ConstructionSheet';
import type { ThermalFigures } from './typeText';

interface ConstructionFieldProps extends PropsWithChildren {
  category: ConstructionCategory;
  type: Partial<ThermalFigures> & { constructionNo?: string };
  isCustom: boolean;
  error?: string;
  onPick: (construction: Construction) => void;
  onChooseCustom: () => void;
}

const sourceChoices = [
  { value: false, label: 'Library' },
  { value: true, label: 'Custom' },
];

/** A library construction with its figures, or the children, which are a custom type's fields. */
export function ConstructionField({
  category,
  type,
  isCustom,
  error,
  onPick,
  onChooseCustom,
  children,
}: ConstructionFieldProps): ReactElement {
  const unitSystem = useUnitSystem();
  const [isPicking, setIsPicking] = useState(false);
  const { constructionNo, uFactor, fFactor, shgc } = type;
  const figures = [
    { label: 'U-factor', kind: 'uFactor', value: fFactor === undefined ? uFactor : undefined },
    { label: 'F-factor', kind: 'fFactor', value: fFactor },
    { label: 'SHGC', kind: 'ratio', value: shgc },
  ] as const;

  function selectSource(choosesCustom: boolean): void {
    if (!choosesCustom) setIsPicking(true);
    else if (!isCustom) onChooseCustom();
  }

  return (
    <>
      <ChoiceField
        label="Values from"
        choices={sourceChoices}
        value={isCustom}
        onChange={selectSource}
      />
      {isCustom ? (
        children
      ) : (
        <PickerField
          label="Construction"
          icon="magnify"
          placeholder="Search the library"
          text={constructionNo}
          detail={findConstruction(constructionNo)?.description}
          error={error}
          onPress={() => setIsPicking(true)}
        />
      )}
      {!isCustom && uFactor !== undefined && (
        <Grid>
          {figures.map(
            ({ label, kind, value }) =>
              value !== undefined && (
                <StatTile
                  key={label}
                  isInset
                  label={label}
                  number={formatQuantity(value, kind, unitSystem)}
                  unit={getUnitLabel(kind, unitSystem)}
                />
              ),
          )}
        </Grid>
      )}
      {isPicking && (
        <ConstructionSheet
          {...{ category, onPick }}
          selectedNumber={constructionNo}
          onChooseCustom={() => selectSource(true)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
