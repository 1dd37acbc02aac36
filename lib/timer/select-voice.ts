type Voice = { identifier: string; language: string };

const LANGUAGE_PATTERNS = [/^es[-_]mx/i, /^es[-_]us/i, /^es[-_]419/i, /^es([-_]|$)/i];
/** Android voices that need a connection, and the low-quality Eloquence voices of iOS. */
const LAST_CHOICE_PATTERN = /network|eloquence/i;

/** Returns the Spanish voice closest to es-MX, or undefined when the device has none. */
export function selectSpanishVoice(voices: readonly Voice[]): Voice | undefined {
  const rankedVoices = LANGUAGE_PATTERNS.flatMap((pattern) => {
    const matches = voices.filter(({ language }) => pattern.test(language));
    return [...matches.filter(({ identifier }) => identifier.includes('local')), ...matches];
  });
  return rankedVoices.find(({ identifier }) => !LAST_CHOICE_PATTERN.test(identifier)) ?? rankedVoices[0];
}
