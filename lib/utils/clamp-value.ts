/** Limits `value` to the inclusive range. `max` takes precedence when it is below `min`. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
