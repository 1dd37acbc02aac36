/** Splits a comma-separated vocabulary list, which may span several lines. */
export function splitList(list: string): string[] {
  return list.trim().split(/\s*,\s*/);
}
