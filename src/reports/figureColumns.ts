import { loadKindLabels } from '../domain/loadComponentLabels';
import type { DisplayLoadColumn } from './displayTotals';
import type { DisplayAirflows } from './roomsTable';
import type { ColorRole } from '../theme/colors';
import type { QuantityKind } from '../units/quantityKinds';

export type FigureColumn = DisplayLoadColumn | keyof DisplayAirflows | 'glassPeak';

export const loadColumns = ['heating', 'sensible', 'latent', 'cooling'] as const;

interface ColumnDefinition {
  label: string;
  /** Fits the head of a column. */
  shortLabel: string;
  kind: QuantityKind;
  color: ColorRole;
}

const heatingLoad = { kind: 'heatFlow', color: 'heatingText' } as const;
const coolingLoad = { kind: 'heatFlow', color: 'coolingText' } as const;

export const figureColumns: Record<FigureColumn, ColumnDefinition> = {
  heating: { ...heatingLoad, label: loadKindLabels.heating.label, shortLabel: 'Heating' },
  sensible: { ...coolingLoad, label: loadKindLabels.sensible.label, shortLabel: 'Sensible' },
  latent: { ...coolingLoad, label: loadKindLabels.latent.label, shortLabel: 'Latent' },
  cooling: { ...coolingLoad, label: 'Total cooling', shortLabel: 'Cooling' },
  heatingAirflow: {
    ...heatingLoad,
    kind: 'airflow',
    label: 'Heating airflow',
    shortLabel: 'Heating air',
  },
  coolingAirflow: {
    ...coolingLoad,
    kind: 'airflow',
    label: 'Cooling airflow',
    shortLabel: 'Cooling air',
  },
  glassPeak: {
    kind: 'heatFlow',
    color: 'secondaryText',
    label: 'Own glass peak',
    shortLabel: 'Glass peak',
  },
};
