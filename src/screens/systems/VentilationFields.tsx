import type { ReactElement } from 'react';

import { getSuggestedVentCfm } from '../../calculation/ventilation';
import { Disclosure } from '../../components/Disclosure';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import { getTotalFloorAreaFt2 } from '../../domain/room';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { getVentilationFigures } from './resultFigures';
import { ResultStrip } from './ResultStrip';
import { SuggestedNumberField } from './SuggestedNumberField';

const recoveryOptions = {
  rule: quantityRules.recovery,
  defaultValue: 0,
  isOptional: true,
} as const;

export function VentilationFields(): ReactElement {
  const editor = useProjectEditor();
  const { rooms, bedrooms, ventCfm, exhaustCfm, ventSensibleRecoveryPct, ventLatentRecoveryPct } =
    editor.value;
  const suggestedCfm = Math.round(getSuggestedVentCfm(getTotalFloorAreaFt2(rooms), bedrooms));
  const presets = [
    { name: 'None', value: 0 },
    { name: 'Suggested', value: suggestedCfm },
  ];
  const details = [exhaustCfm, ventSensibleRecoveryPct, ventLatentRecoveryPct];
  return (
    <>
      <SuggestedNumberField
        label="Ventilation airflow"
        help={
          rooms.length > 0
            ? 'Outside air from a fan. Suggested follows ASHRAE 62.2.'
            : 'Outside air from a fan. Add rooms for a suggested rate.'
        }
        rule={quantityRules.airflow}
        presets={rooms.length > 0 ? presets : []}
        {...bindField(editor, 'ventCfm')}
      />
      {ventCfm > 0 && <ResultStrip subject="Ventilation" selectFigures={getVentilationFigures} />}
      <Disclosure
        subject="ventilation"
        isInitiallyOpen={details.some((value) => value !== undefined)}
      >
        <NumberField
          label="Exhaust airflow"
          help="A 24-hour average. Empty for balanced fans, 0 for supply only. For exhaust only, enter it here and 0 above; it shows as air leakage."
          placeholder="Balanced"
          isOptional
          rule={quantityRules.airflow}
          {...bindField(editor, 'exhaustCfm')}
        />
        <Grid>
          <NumberField
            label="Heat recovery"
            help="Sensible efficiency of an HRV or ERV."
            {...recoveryOptions}
            {...bindField(editor, 'ventSensibleRecoveryPct')}
          />
          <NumberField
            label="Moisture recovery"
            help="Latent efficiency. An HRV has none."
            {...recoveryOptions}
            {...bindField(editor, 'ventLatentRecoveryPct')}
          />
        </Grid>
      </Disclosure>
    </>
  );
}
