import { z } from 'zod';

/** Parses a non-negative decimal with a point or a comma and at most two fraction digits; else returns NaN. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return /^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

type NumberFieldOptions = { min: number; max: number; isInteger?: boolean; message: string };

/** Returns the schema of an optional numeric form field: blank text becomes `undefined`. */
export function createNumberFieldSchema({ min, max, isInteger = false, message }: NumberFieldOptions) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : parseDecimal(text)))
    .refine(
      (value) =>
        value === undefined || (value >= min && value <= max && (!isInteger || Number.isInteger(value))),
      message,
    );
}
