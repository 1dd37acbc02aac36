import { hasMovement } from '@/lib/reading/has-movement';
import type { ParseRequest } from '@/lib/reading/parse-request';
import { workoutDraftSchema, type LineDraft, type WorkoutDraft } from '@/lib/workout/schema';
import { resolveTitle } from '@/lib/workout/title';
import { ApiError } from '@/server/api-error';

import { normalizeLine, omitEmptyValues } from './normalize-line';
import type { ModelLine, ModelOutput } from './output-schema';

const untitledDraftSchema = workoutDraftSchema.omit({ title: true });

/** Returns each reading of each number in `text`: `1,500` is 1.5, 1500, or the list 1 and 500. */
function listNumbers(text: string): number[] {
  return (text.match(/\d+([.,]\d+)*/g) ?? [])
    .flatMap((token) => [token.replace(',', '.'), token.replace(/[.,]/g, ''), ...token.split(/[.,]/)])
    .map(Number);
}

/** Returns whether every quantity and load of `line` appears in `writtenText`. */
function hasOnlyWrittenNumbers(line: ModelLine, writtenText: string): boolean {
  const writtenNumbers = listNumbers(writtenText);
  const values = [
    line.reps,
    line.calories,
    line.distance,
    line.alternateQuantity,
    line.loadPercent,
    ...(line.loads ?? []),
  ];
  return values.every((value) => !value || writtenNumbers.includes(value));
}

function isLineUncertain(modelLine: ModelLine, line: LineDraft, request: ParseRequest): boolean {
  const hasLoad = [line, ...(line.setPrescriptions ?? [])].some(({ loadKg }) => loadKg);
  if ((hasLoad && !line.loadUnit) || (modelLine.loads ?? []).length > 2) return true;
  if (request.kind === 'build') return false;
  // A photo has no text to compare with, other than the model's own transcription.
  return !hasOnlyWrittenNumbers(modelLine, request.kind === 'text' ? request.text : modelLine.sourceText);
}

/**
 * Converts model output to a valid, titled draft; undefined when it holds no movement. The text of a line that
 * is out of bounds or uncertain goes to `unparsedLines`, where Review flags it.
 */
export function normalizeWorkout(output: ModelOutput, request: ParseRequest): WorkoutDraft | undefined {
  const flaggedTexts = new Set(output.unparsedLines);

  const parts = output.parts.map(({ label, format, isLoadFixed, note, lines, ...settings }) => ({
    ...omitEmptyValues({ isLoadFixed, note }),
    label: label ?? '',
    format,
    settings: omitEmptyValues(settings),
    lines: lines.flatMap((modelLine) => {
      const line = normalizeLine(modelLine);
      if (!line || isLineUncertain(modelLine, line, request))
        flaggedTexts.add(modelLine.sourceText || modelLine.name);
      return line ?? [];
    }),
  }));
  if (!hasMovement({ parts })) return undefined;

  const unparsedLines = [...flaggedTexts].filter((text) => text.trim());
  const { data: draft } = untitledDraftSchema.safeParse(
    omitEmptyValues({ parts, unparsedLines, coachWarmup: output.coachWarmup }),
  );
  if (!draft) throw new ApiError('model_failure', 'The model reply exceeds the limits of a workout');
  return { ...draft, title: resolveTitle(output.title ?? undefined, draft.parts, request.language) };
}
