import type { LoadResult } from '../../calculation/calculateLoads';
import { loadKinds, type LoadKind } from '../../domain/loadComponents';
import type { ResultFigure } from './ResultStrip';

const loadLabels: Record<LoadKind, string> = {
  heating: 'Heating',
  sensible: 'Sensible',
  latent: 'Latent',
};

export function getLeakageFigures({ infiltration }: LoadResult): ResultFigure[] {
  const seasons = [
    { label: 'Winter', load: 'heating', ...infiltration.winter },
    { label: 'Summer', load: 'sensible', ...infiltration.summer },
  ] as const;
  return seasons.map(({ label, load, ach, cfm }) => ({
    label,
    load,
    value: ach,
    kind: 'airChanges',
    detail: { value: cfm, kind: 'airflow' },
  }));
}

export function getDuctFigures({ ductLosses }: LoadResult): ResultFigure[] {
  return loadKinds.map((load) => {
    const { value, kind } = ductLosses[load];
    return { label: loadLabels[load], load, value, kind };
  });
}

export function getVentilationFigures({ components }: LoadResult): ResultFigure[] {
  return loadKinds.map((load) => ({
    label: loadLabels[load],
    load,
    value: components[load].ventilation,
    kind: 'heatFlow',
  }));
}

export function getInternalFigures({ components }: LoadResult): ResultFigure[] {
  return (['sensible', 'latent'] as const).map((load) => ({
    label: loadLabels[load],
    load,
    value: components[load].internal,
    kind: 'heatFlow',
  }));
}

export function getAirflowFigures({ totals }: LoadResult): ResultFigure[] {
  return [
    { label: 'Heating airflow', load: 'heating', value: totals.heatingCfm, kind: 'airflow' },
    { label: 'Cooling airflow', load: 'sensible', value: totals.coolingCfm, kind: 'airflow' },
  ];
}
