/** Returns `text` in lower case, without diacritics, trimmed, and with each whitespace run as one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` without case, accents or whitespace. */
export function getTextKey(text: string): string {
  return normalizeText(text).replaceAll(' ', '');
}
