import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import { hasMovement } from '@/lib/reading/has-movement';
import { getOriginFields, type ParseRequest } from '@/lib/reading/parse-request';
import { createWorkout } from '@/lib/workout/create-workout';
import { workoutDraftSchema, type Workout, type WorkoutDraft } from '@/lib/workout/schema';

import { ApiError } from './api-error';
import { isBuildAcceptable } from './generator/check-build';
import { generateWorkout } from './generator/generate-workout';
import type { ModelClient } from './model/model-client';
import { normalizeWorkout } from './model/normalize-workout';
import { parseWorkoutText } from './notation/parse-workout-text';

/** `createSignal` returns the signal that cancels a model call; most requests need none, and it is costly. */
export type WorkoutReader = (request: ParseRequest, createSignal: () => AbortSignal) => Promise<Workout>;

type Dependencies = {
  logger: Logger;
  modelClient: ModelClient | undefined;
  /** Reads photos; defaults to `modelClient`. */
  photoModelClient?: ModelClient;
};

/** Returns the function that routes a request to the notation parser, the model or the generator. */
export function createWorkoutReader({
  logger,
  modelClient,
  photoModelClient = modelClient,
}: Dependencies): WorkoutReader {
  /** Resolves to `fallback` when the model is absent, fails, or returns nothing that `isAcceptable` accepts. */
  async function readWithFallback(
    request: ParseRequest,
    createSignal: () => AbortSignal,
    fallback: WorkoutDraft | undefined,
    isAcceptable: (draft: WorkoutDraft) => boolean = () => true,
  ): Promise<WorkoutDraft | undefined> {
    if (!modelClient) return fallback;
    let reason = 'The model returned no acceptable workout';
    try {
      const draft = normalizeWorkout(await modelClient(request, createSignal()), request);
      if (draft && isAcceptable(draft)) return draft;
    } catch (error) {
      if (!fallback || !(error instanceof ApiError)) throw error;
      reason = error.message;
    }
    logger.warn({ kind: request.kind, reason }, 'Answering without the model');
    return fallback;
  }

  async function readDraft(
    request: ParseRequest,
    createSignal: () => AbortSignal,
  ): Promise<WorkoutDraft | undefined> {
    switch (request.kind) {
      case 'text': {
        const { draft, isComplete } = parseWorkoutText(request.text, request.language) ?? {};
        return isComplete ? draft : readWithFallback(request, createSignal, draft);
      }
      case 'photo':
        if (!photoModelClient)
          throw new ApiError(
            'model_not_configured',
            'Reading a photo requires a model, and none is configured',
          );
        return normalizeWorkout(await photoModelClient(request, createSignal()), request);
      case 'build':
        return readWithFallback(
          request,
          createSignal,
          generateWorkout(request, Math.random),
          (draft) => !draft.unparsedLines && isBuildAcceptable(draft, request),
        );
    }
  }

  return async (request, createSignal) => {
    const draft = await readDraft(request, createSignal);
    if (!draft || !hasMovement(draft))
      throw new ApiError('no_workout', `The ${request.kind} holds no workout`);
    const metadata = { ...getOriginFields(request), createdAt: new Date().toISOString() };
    return createWorkout(workoutDraftSchema.parse(draft), metadata, randomUUID);
  };
}
