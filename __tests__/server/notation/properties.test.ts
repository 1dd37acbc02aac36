import fc from 'fast-check';

import { WORKOUT_LIMITS, workoutDraftSchema } from '@/lib/workout/schema';
import { parseWorkoutText } from '@/server/notation/parse-workout-text';

import { EXAMPLES } from './examples';
import { parseDraft, summarizeParts } from './summarize';

const texts = Object.values(EXAMPLES).flatMap((examples) => examples.map(([text]) => text));

function summarizeReading(text) {
  const draft = parseDraft(text);
  return { parts: summarizeParts(draft), unparsedLines: draft.unparsedLines };
}

function expectValidOrAbsent(text) {
  const result = parseWorkoutText(text, 'en');
  expect(result && workoutDraftSchema.safeParse(result.draft).error).toBeUndefined();
}

test.each([
  ['upper case', (text) => text.replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ').toUpperCase()],
  ['no accents', (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['curly quotes', (text) => text.replaceAll("'", '’').replaceAll('"', '”')],
  ['multiplication signs', (text) => text.replace(/(?<![a-z])x(?![a-z])/gi, '×')],
  ['en dashes', (text) => text.replaceAll('-', '–')],
  ['a byte order mark and padding', (text) => `\uFEFF\n\n${text.replaceAll('\n', '  \n')} \n\n`],
])('a text with %s gives the same workout', (_, transform) => {
  for (const text of texts) expect(summarizeReading(transform(text))).toEqual(summarizeReading(text));
});

test('no string throws or gives an invalid draft', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 200 }), expectValidOrAbsent));
});

test('no sequence of notation throws or gives an invalid draft', () => {
  const fragments = [...new Set(texts.flatMap((text) => [...text.split(/\s/), ...text.split('\n')]))];
  const fragment = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...fragments) },
    { weight: 1, arbitrary: fc.nat().map(String) },
  );
  const text = fc
    .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '\n', '')), { maxLength: 40, size: 'max' })
    .map((pairs) => pairs.flat().join(''));
  fc.assert(fc.property(text, expectValidOrAbsent), { numRuns: 1000 });
});

test.each(['10 burpees ', '3 @ 80%, ', '1-', '(', '…', '\nrest 1:00', '\nAMRAP 5\n5 dips', 'a'])(
  'a text of the maximum length that repeats %j gives a valid draft',
  (fragment) => {
    expectValidOrAbsent('AMRAP 12: 5 cleans '.padEnd(WORKOUT_LIMITS.textLength, fragment));
  },
);

test('a number inserted anywhere changes a field, or appears in a note or an unparsed line', () => {
  const ignoredInsertions = texts
    .filter((text) => !/[[~]/.test(text))
    .flatMap((text) => {
      const draft = JSON.stringify(parseDraft(text));
      return [...text.matchAll(/\s|$/g)]
        .map(({ index }) => `${text.slice(0, index)} 137${text.slice(index)}`)
        .filter(
          (changedText) =>
            JSON.stringify(workoutDraftSchema.safeParse(parseWorkoutText(changedText, 'es')?.draft).data) ===
            draft,
        );
    });
  expect(ignoredInsertions).toEqual([]);
});
