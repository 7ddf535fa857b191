import type { EquipmentOption } from '../../domain/sizingPlan';
import type { CalculatedProject } from '../calculateProject';
import { evaluateOption, type OptionEvaluation } from './evaluateOption';
import { getSizingLoads } from './sizingLoads';

/** Evaluates `option` for a project that is not a draft. */
export function evaluateProjectOption(
  option: EquipmentOption,
  result: CalculatedProject,
): OptionEvaluation {
  return evaluateOption(option, {
    loads: getSizingLoads(result.loads, option.isCapacityNetOfBlower),
    heatDesignF: result.conditions.heatDesignF,
    isColdWinter: result.project.sizing.isColdWinter ?? false,
  });
}
