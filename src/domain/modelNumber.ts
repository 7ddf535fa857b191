import { BTUH_PER_TON } from '../units/conversions';
import { formatQuantity, formatTrimmedNumber } from '../units/formatQuantity';

/**
 * Each pattern matches the start of an uppercase model number without punctuation, and captures
 * the nominal cooling in thousands of Btuh. A pattern names its product family, because the digits
 * alone mislead: a furnace's "036" is its blower size and a water heater's "30" is its gallons.
 */
const modelPatterns: readonly RegExp[] = [
  // Trane, American Standard
  /^[245](?:T[TW][A-Z]|A[67][A-Z])\d0(\d\d)/, // 4TTR4036, 4A6H4036
  /^T[TW][BPRX]0(\d\d)/, // TTR036
  // Carrier, Bryant, Payne
  /^2[4-7][A-Z]{3}\d(\d\d)/, // 24ACC636
  /^38(?:BR|CK|E[STYZ]|T[KRSX]|Y[CKRSX])[A-Z]?0(\d\d)/, // 38CKC036
  /^(?:38|40)M[A-Z]{2,4}(\d\d)/, // 38MAQB12
  /^F[BX]4[A-Z]{3}0(\d\d)/, // FB4CNF036
  /^[12]\d\d[A-Z]N[A-Z]0(\d\d)/, // 113ANA036
  /^P[AH]\d\dN[A-Z]0(\d\d)/, // PA13NA036
  // Goodman, Amana, Daikin
  /^(?:[ADGSV]S[CHXZ]C?|AN[XZ])1\d0(\d\d)/, // GSH130241
  /^[AG]S[XZ][BCHMN]\d0(\d\d)10/, // GSXN403610
  /^D[XZ]\d\d[A-Z]{2}0(\d\d)/, // DX14SA0361
  /^(?:FT|R)[KX][A-Z]?(\d\d)[A-Z]{1,3}VJU/, // FTXS12LVJU
  // York, Coleman, Luxaire
  /^Y[CFH][DEGS](\d\d)B/, // YCE48B21S
  /^[TY][CH][GJ][DF](\d\d)S/, // YCJF36S41S
  /^T[CH][347]B(\d\d)/, // TC4B3621S
  // Lennox
  /^X[CP]\d\dS?0(\d\d)/, // XC21-036
  /^1[346](?:AC|HP)X[NS]?0(\d\d)/, // 13ACX-036
  /^[EMS]L\d\dX[CP][1V]S?0(\d\d)/, // ML14XC1-036
  // Rheem, Ruud, WeatherKing
  /^[RUW][AP]\d\d(?:[A-Z]Z)?(\d\d)[A-Z]J/, // RA1436AJ1NA, RA14AZ36AJ1NA
  /^1[34][AP]J[A-Z](\d\d)A/, // 13AJN36A01
  /^[RU][AP][A-Z]{2}0(\d\d)J/, // RAND-036JAZ
  // ICP: Heil, Tempstar, Comfortmaker
  /^[CHNRT][24X][AH]\d(\d\d)[AG]K/, // N4A336AKB
  // Mitsubishi. Without the "N" suffix the digits are hundreds of watts.
  /^(?:M[SU][YZ]|MXZ\d?|PU[YZ]|SUZ)[A-Z]{1,2}(\d\d)N/, // MUZ-FH12NA
  // Fujitsu
  /^A[OS]U[GH]?(\d\d?)[A-Z]/, // AOU9RLS3
  // LG
  /^L[AS][NU]?(\d\d)\dH/, // LSU120HSV5
  /^LMU(\d\d)\d?[CH]/, // LMU24CHV
];

/** The cooling sizes in which residential units are sold, in thousands of Btuh. */
export const nominalSizesMbh = [6, 9, 12, 15, 18, 24, 30, 36, 42, 48, 60];

/** Returns the nominal cooling capacity that `model` encodes, or undefined for an unknown pattern. */
export function findNominalCapacityBtuh(model: string): number | undefined {
  const compactModel = model.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const sizeMbh = modelPatterns
    .map((pattern) => Number(pattern.exec(compactModel)?.[1]))
    .find((size) => nominalSizesMbh.includes(size));
  return sizeMbh === undefined ? undefined : sizeMbh * 1000;
}

/** Formats a nominal size as the trade names it: `1 ton`, `2.5 tons`, but `9,000 Btuh`. */
export function formatNominalCapacity(capacityBtuh: number): string {
  const tons = capacityBtuh / BTUH_PER_TON;
  if (tons < 1 || !Number.isInteger(tons * 2))
    return formatQuantity(capacityBtuh, 'heatFlow', 'IP');
  return `${formatTrimmedNumber(tons, 1)} ${tons === 1 ? 'ton' : 'tons'}`;
}
