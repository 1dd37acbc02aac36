export const LOAD_UNITS = ['kg', 'lb'] as const;

export type LoadUnit = (typeof LOAD_UNITS)[number];

const KG_PER_LB = 0.45359237;

/** Converts without rounding, so that the value converts back to the number as written. */
export function convertToKg(value: number, unit: LoadUnit): number {
  return unit === 'lb' ? value * KG_PER_LB : value;
}

/**
 * Returns `loadKg` in `unit` for display. A value entered in `unit` keeps its (at most two) decimals; a
 * converted value is rounded to 0.5 kg or 1 lb.
 */
export function convertFromKg(loadKg: number, unit: LoadUnit): number {
  const value = unit === 'lb' ? loadKg / KG_PER_LB : loadKg;
  const twoDecimalValue = Math.round(value * 100) / 100;
  if (Math.abs(value - twoDecimalValue) < 1e-6) return twoDecimalValue;
  return unit === 'lb' ? Math.round(value) : Math.round(value * 2) / 2;
}

/** Formats one load or a pair, such as `60 kg` or `95/65 lb`. */
export function formatLoad(loadsKg: number | readonly number[], unit: LoadUnit): string {
  const values = [loadsKg].flat().map((loadKg) => convertFromKg(loadKg, unit));
  return `${values.join('/')} ${unit}`;
}
