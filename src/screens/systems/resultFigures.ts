import type { LoadResult } from '../../calculation/calculateLoads';
import { loadKinds } from '../../domain/loadComponents';
import { figureColumns } from '../../reports/figureColumns';
import type { ResultFigure } from './ResultStrip';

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
    return { label: figureColumns[load].shortLabel, load, value, kind };
  });
}

export function getVentilationFigures({ components }: LoadResult): ResultFigure[] {
  return loadKinds.map((load) => ({
    label: figureColumns[load].shortLabel,
    load,
    value: components[load].ventilation,
    kind: 'heatFlow',
  }));
}

export function getInternalFigures({ components }: LoadResult): ResultFigure[] {
  return (['sensible', 'latent'] as const).map((load) => ({
    label: figureColumns[load].shortLabel,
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
