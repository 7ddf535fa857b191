import {
  DEFAULT_COMPRESSOR,
  type CompressorType,
  type EquipmentOption,
} from '../../domain/sizingPlan';
import { removeFloatError } from '../../units/rounding';
import { hasLoad } from './sizingLoads';

/** The outdoor temperature at which a house needs no heat. */
export const ZERO_LOAD_F = 65;

/** The outdoor temperatures at which manufacturers rate heating capacity. */
export const ratingTemperaturesF = { mild: 47, cold: 17, severe: 5 } as const;

/** Typical capacity at 17 °F ÷ capacity at 47 °F (RESNET, NEEP). */
const capacity17Ratios: Record<CompressorType, number> = {
  singleSpeed: 0.626,
  twoSpeed: 0.626,
  variableSpeed: 0.69,
};

/** Requires 0 < `capacity17Btuh`, `capacity5Btuh` ≤ `capacity47Btuh`. */
export interface HeatPumpCurve {
  capacity47Btuh: number;
  capacity17Btuh: number;
  capacity5Btuh?: number;
}

export interface HeatingDesign {
  heatingBtuh: number;
  heatDesignF: number;
}

export interface HeatPumpBalance extends HeatingDesign {
  curve: HeatPumpCurve;
  designOutputBtuh: number;
  /** The heating load that the heat pump leaves uncovered at `heatDesignF`. */
  supplementalBtuh: number;
  balancePointF: number;
}

/** A straight line through the capacity at 17 °F. */
interface CapacityLine {
  capacity17Btuh: number;
  slopeBtuhPerF: number;
}

/** The typical capacity, or the manufacturer's `capacity5Btuh` where that is higher. */
function estimateCapacity17Btuh(
  capacity47Btuh: number,
  { compressor = DEFAULT_COMPRESSOR, capacity5Btuh = 0 }: Partial<EquipmentOption>,
): number {
  return Math.max(capacity17Ratios[compressor] * capacity47Btuh, capacity5Btuh);
}

/** Returns undefined unless `option` is a heat pump with a capacity at 47 °F. */
export function findHeatPumpCurve(option: Partial<EquipmentOption>): HeatPumpCurve | undefined {
  const { coolingKind, capacity47Btuh, capacity17Btuh, capacity5Btuh } = option;
  if (coolingKind !== 'heatPump' || capacity47Btuh === undefined) return undefined;
  return {
    capacity47Btuh,
    capacity17Btuh: capacity17Btuh ?? estimateCapacity17Btuh(capacity47Btuh, option),
    capacity5Btuh,
  };
}

/**
 * Output never rises as the temperature falls. A `capacity5Btuh` above `capacity17Btuh` is usually a
 * maximum beside a rated figure, and the line through the two would understate backup heat.
 */
function getCapacityLine(curve: HeatPumpCurve, outdoorF: number): CapacityLine {
  const { capacity47Btuh, capacity17Btuh, capacity5Btuh } = curve;
  const { mild, cold, severe } = ratingTemperaturesF;
  const slopeBtuhPerF =
    outdoorF < cold && capacity5Btuh !== undefined
      ? Math.max(0, capacity17Btuh - capacity5Btuh) / (cold - severe)
      : (capacity47Btuh - capacity17Btuh) / (mild - cold);
  return { capacity17Btuh, slopeBtuhPerF };
}

/** Has no allowance for defrost cycles. */
export function calculateOutputBtuh(curve: HeatPumpCurve, outdoorF: number): number {
  const { capacity17Btuh, slopeBtuhPerF } = getCapacityLine(curve, outdoorF);
  return Math.max(0, capacity17Btuh + slopeBtuhPerF * (outdoorF - ratingTemperaturesF.cold));
}

/** Requires `heatDesignF` < 65. */
export function calculateHeatLossBtuh(design: HeatingDesign, outdoorF: number): number {
  return (design.heatingBtuh * (ZERO_LOAD_F - outdoorF)) / (ZERO_LOAD_F - design.heatDesignF);
}

function findBalancePointF(curve: HeatPumpCurve, design: HeatingDesign): number {
  const { cold, severe } = ratingTemperaturesF;
  const deficit17Btuh = calculateHeatLossBtuh(design, cold) - curve.capacity17Btuh;
  // A deficit at 17 °F puts the crossing on the upper segment, and a surplus on the lower one.
  const line = getCapacityLine(curve, deficit17Btuh >= 0 ? cold : severe);
  const loadSlopeBtuhPerF = design.heatingBtuh / (ZERO_LOAD_F - design.heatDesignF);
  return cold + deficit17Btuh / (loadSlopeBtuhPerF + line.slopeBtuhPerF);
}

/** Returns undefined when there is no heating load, or `heatDesignF` is 65 or more. */
export function calculateHeatPumpBalance(
  curve: HeatPumpCurve,
  design: HeatingDesign,
): HeatPumpBalance | undefined {
  const { heatingBtuh, heatDesignF } = design;
  if (!hasLoad(heatingBtuh) || heatDesignF >= ZERO_LOAD_F) return undefined;
  const designOutputBtuh = calculateOutputBtuh(curve, heatDesignF);
  const deficitBtuh = removeFloatError(heatingBtuh) - removeFloatError(designOutputBtuh);
  return {
    heatingBtuh,
    heatDesignF,
    curve,
    designOutputBtuh,
    supplementalBtuh: Math.max(0, deficitBtuh),
    balancePointF: findBalancePointF(curve, design),
  };
}

/** Further below the design temperature, a balance point rests on extrapolation alone. */
const MAX_SHOWN_MARGIN_F = 20;

/** Returns the balance point unless it is far colder than the site ever gets. */
export function findShownBalancePointF(balance: HeatPumpBalance): number | undefined {
  const { balancePointF, heatDesignF } = balance;
  return balancePointF >= heatDesignF - MAX_SHOWN_MARGIN_F ? balancePointF : undefined;
}
