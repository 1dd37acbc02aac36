import { z } from 'zod';

/** Parses a non-negative decimal with a point or a comma and at most two fraction digits; else returns NaN. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return /^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Parses a non-negative integer, also with a thousands separator as in `1,000`; else returns NaN. */
function parseInteger(text: string): number {
  return /^(\d+[.,]?|[1-9]\d{0,2}[.,\s]\d{3})$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

type NumberFieldOptions = { min: number; max: number; isInteger?: boolean; message: string };

/** Returns the schema of an optional numeric form field: blank text becomes `undefined`. */
export function createNumberFieldSchema({ min, max, isInteger = false, message }: NumberFieldOptions) {
  const parseNumber = isInteger ? parseInteger : parseDecimal;
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : parseNumber(text)))
    .refine((value) => value === undefined || (value >= min && value <= max), message);
}
