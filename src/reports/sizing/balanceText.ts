import {
  findShownBalancePointF,
  ratingTemperaturesF,
  type HeatPumpBalance,
} from '../../calculation/sizing/heatPumpBalance';
import { formatBalancePoint } from '../../charts/balanceChart';
import { unitKindLabels } from '../../domain/sizingLabels';
import type { EquipmentOption } from '../../domain/sizingPlan';
import {
  formatQuantity,
  formatQuantityParts,
  joinQuantityParts,
  type QuantityParts,
} from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { formatKilowatts } from './capacityText';

export interface BalanceText {
  tiles: (QuantityParts & { label: string })[];
  /** The chart in words, as its caption and for screen readers. */
  summary: string;
  /** What the output line assumes. */
  note: string;
}

function summarizeBalance(
  balance: HeatPumpBalance,
  { heatingKind }: EquipmentOption,
  unitSystem: UnitSystem,
): string {
  const { balancePointF, supplementalBtuh, heatDesignF } = balance;
  if (supplementalBtuh === 0) {
    const designTemperature = formatQuantity(heatDesignF, 'temperature', unitSystem);
    return `The heat pump heats this house alone on the ${designTemperature} design night, with no backup heat.`;
  }
  const balancePoint = joinQuantityParts(formatBalancePoint(balancePointF, unitSystem));
  const shortfall = formatQuantity(supplementalBtuh, 'heatFlow', unitSystem);
  const backup = heatingKind
    ? `Below that, the ${unitKindLabels[heatingKind].toLowerCase()} is needed: on the design night the heat pump is ${shortfall} short.`
    : `On the design night, backup heat supplies the other ${shortfall}.`;
  return `The heat pump heats this house alone down to ${balancePoint}. ${backup}`;
}

function describeAssumptions(
  { heatDesignF }: HeatPumpBalance,
  { capacity17Btuh, capacity5Btuh }: EquipmentOption,
  unitSystem: UnitSystem,
): string {
  const { cold, severe } = ratingTemperaturesF;
  const format = (outdoorF: number): string => formatQuantity(outdoorF, 'temperature', unitSystem);
  const lowestRatingF = capacity5Btuh === undefined ? cold : severe;
  const isCapacity5Ignored = (capacity5Btuh ?? 0) > (capacity17Btuh ?? Infinity);
  return [
    capacity17Btuh === undefined &&
      `Output at ${format(cold)} is an estimate, not the maker’s figure.`,
    isCapacity5Ignored &&
      `The ${format(severe)} capacity is above the ${format(cold)} one, so the lower is used. Enter the maximum output at both.`,
    heatDesignF < lowestRatingF &&
      `Below ${format(lowestRatingF)} the line is an estimate; check how cold the unit can run.`,
    'Defrost cycles are not counted.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeBalance(
  balance: HeatPumpBalance,
  option: EquipmentOption,
  unitSystem: UnitSystem,
): BalanceText {
  const { heatDesignF, designOutputBtuh, supplementalBtuh } = balance;
  const balancePointF = findShownBalancePointF(balance);
  const designTemperature = formatQuantityParts(heatDesignF, 'temperature', unitSystem);
  return {
    tiles: [
      {
        label: `Output at ${joinQuantityParts(designTemperature)}`,
        ...formatQuantityParts(designOutputBtuh, 'heatFlow', unitSystem),
      },
      {
        label: 'Backup heat',
        ...(supplementalBtuh > 0
          ? formatKilowatts(supplementalBtuh)
          : { number: 'None', unit: '' }),
      },
      {
        label: 'Covers alone to',
        ...(balancePointF === undefined
          ? { ...designTemperature, number: `Below ${designTemperature.number}` }
          : formatBalancePoint(balancePointF, unitSystem)),
      },
    ],
    summary: summarizeBalance(balance, option, unitSystem),
    note: describeAssumptions(balance, option, unitSystem),
  };
}
