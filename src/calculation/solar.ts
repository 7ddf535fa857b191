import { getRow } from '../catalog/getRow';
import { estimateGlassClass, getLoadTables } from '../catalog/loadTables';
import type { GlazingType } from '../domain/glazingType';
import type { Orientation } from '../domain/orientation';
import { clamp, interpolate } from './numeric';

/** The solar tables are for clear single glass, which has this SHGC. */
const REFERENCE_SHGC = 0.87;
/** Blinds with slats at 45° admit this multiple of the closed figure (Manual J Table 3D-4). */
const OPEN_SLAT_FACTOR = 1.175;
export const DEFAULT_WINDOW_HEIGHT_FT = 4;
export const DEFAULT_SHADE_COLOR = 'medium';
export const DEFAULT_SCREEN_TYPE = 'insectOutdoor';

/** The tables are for the northern hemisphere. */
const southernOrientations: Record<Orientation, Orientation> = {
  N: 'S',
  NE: 'SE',
  E: 'E',
  SE: 'NE',
  S: 'N',
  SW: 'NW',
  W: 'W',
  NW: 'SW',
  horizontal: 'horizontal',
};

/** Heat gain in Btuh per ft² of glass. */
export interface SolarMultipliers {
  average: number;
  /** One value for each of the table's `hours`. */
  hourly: number[];
}

interface ShadeLines {
  daily: number;
  hourly: number[];
}

/** What holds for one pane all day. The peaks are solar factors in Btuh/ft². */
interface ExposedGlass {
  sunlitPeak: number;
  shadedPeak: number;
  /** The fraction of direct sun that passes a solar screen or trees. */
  sunlitFactor: number;
  /** The gain of this glass and its shades, relative to the reference glass. */
  transmittance: number;
  overhangDepthFt: number;
  overhangHeightFt: number;
  heightFt: number;
}

/** The cooling load factors (CLF) and `shadeLine` are those of one hour, or of the whole day. */
function getMultiplier(
  glass: ExposedGlass,
  sunlitClf: number,
  shadedClf: number,
  shadeLine: number,
): number {
  const shadowFt = shadeLine * glass.overhangDepthFt - glass.overhangHeightFt;
  const sunlitFraction = 1 - clamp(shadowFt / glass.heightFt, 0, 1);
  const shadedGain = glass.shadedPeak * shadedClf;
  const directGain = Math.max(0, glass.sunlitPeak * sunlitClf - shadedGain);
  return (shadedGain + directGain * sunlitFraction * glass.sunlitFactor) * glass.transmittance;
}

function getInternalShadeFactor(type: GlazingType): number {
  if (type.intShade === 'none') return 1;
  const glassClass = type.glassClass ?? estimateGlassClass(type.uFactor, type.shgc);
  const factorsByColor = getLoadTables().closedShadeFactors[glassClass][type.intShade];
  const closedFactor = factorsByColor[type.intShadeColor ?? DEFAULT_SHADE_COLOR];
  if (type.intShade === 'blinds') return Math.min(1, OPEN_SLAT_FACTOR * closedFactor);
  // Drapes and roller shades are taken as half drawn.
  return (1 + closedFactor) / 2;
}

/** Returns how far an overhang's shadow falls per foot of its depth; undefined without a shadow. */
function getShadeLines(
  type: GlazingType,
  exposure: Orientation,
  latitudeDeg: number,
): ShadeLines | undefined {
  if (exposure === 'horizontal' || !type.overhangDepthFt) return undefined;
  const { dailyLatitudesDeg, hourlyLatitudesDeg, byOrientation } = getLoadTables().shadeLines;
  const { daily, hourly } = byOrientation[exposure];
  return {
    daily: interpolate(dailyLatitudesDeg, daily, latitudeDeg),
    hourly: hourly.map((values) => interpolate(hourlyLatitudesDeg, values, latitudeDeg)),
  };
}

/**
 * Returns the solar gain of glass of `type` that faces `orientation` at latitude `lat`.
 * `openingHeightFt` replaces the height of the type when an overhang shades the glass.
 */
export function calculateSolarMultipliers(
  type: GlazingType,
  orientation: Orientation,
  lat: number,
  openingHeightFt?: number,
): SolarMultipliers {
  const { peakSolarFactors, coolingLoadFactors, externalShades } = getLoadTables();
  const exposure = lat < 0 ? southernOrientations[orientation] : orientation;
  const latitudeDeg = Math.abs(lat);

  const { latitudesDeg, byExposure } = peakSolarFactors;
  const interior = type.intShade === 'none' ? 'bare' : 'shaded';
  const sunlitClfs = coolingLoadFactors[exposure][interior];
  const shadedClfs = coolingLoadFactors.N[interior];

  const externalShade =
    type.extShade === 'screen' ? (type.screenType ?? DEFAULT_SCREEN_TYPE) : type.extShade;
  const { solarFactor, sunlitFactor } = externalShades[externalShade];

  const shadeLines = getShadeLines(type, exposure, latitudeDeg);
  const glass: ExposedGlass = {
    sunlitPeak: interpolate(latitudesDeg, byExposure[exposure], latitudeDeg),
    shadedPeak: interpolate(latitudesDeg, byExposure.shade, latitudeDeg),
    sunlitFactor,
    transmittance: (type.shgc / REFERENCE_SHGC) * getInternalShadeFactor(type) * solarFactor,
    overhangDepthFt: type.overhangDepthFt ?? 0,
    overhangHeightFt: type.overhangHeightFt ?? 0,
    heightFt: openingHeightFt ?? type.windowHeightFt ?? DEFAULT_WINDOW_HEIGHT_FT,
  };

  return {
    average: getMultiplier(glass, sunlitClfs.average, shadedClfs.average, shadeLines?.daily ?? 0),
    hourly: sunlitClfs.hourly.map((sunlitClf, index) =>
      getMultiplier(
        glass,
        sunlitClf,
        getRow(shadedClfs.hourly, index),
        shadeLines?.hourly[index] ?? 0,
      ),
    ),
  };
}

export type GetSolarMultipliers = (
  type: GlazingType,
  orientation: Orientation,
  openingHeightFt?: number,
) => SolarMultipliers;

interface SolarCacheEntry extends SolarMultipliers {
  type: GlazingType;
  orientation: Orientation;
  heightFt: number | undefined;
}

/** Most windows of a house share a type and a direction, and so their multipliers. */
export function createSolarCache(lat: number): GetSolarMultipliers {
  const entries: SolarCacheEntry[] = [];
  return (type, orientation, openingHeightFt) => {
    // The height of the glass matters only under an overhang.
    const heightFt = type.overhangDepthFt ? openingHeightFt : undefined;
    const cached = entries.find(
      (entry) =>
        entry.type === type && entry.orientation === orientation && entry.heightFt === heightFt,
    );
    if (cached) return cached;
    const { average, hourly } = calculateSolarMultipliers(type, orientation, lat, heightFt);
    const entry = { type, orientation, heightFt, average, hourly };
    entries.push(entry);
    return entry;
  };
}
