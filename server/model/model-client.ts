import { z } from 'zod';

import { READING_TIMEOUT_MS, type ParseRequest } from '@/lib/reading/parse-request';
import { ApiError } from '@/server/api-error';
import type { ServerSettings } from '@/server/settings';

import { createDailyLimit } from './daily-limit';
import { createMessages } from './messages';
import { MODEL_OUTPUT_JSON_SCHEMA, modelOutputSchema, type ModelOutput } from './output-schema';

/** Rejects with an `ApiError`. Aborting `signal` cancels the call. */
export type ModelClient = (request: ParseRequest, signal: AbortSignal) => Promise<ModelOutput>;

/** Leaves 5 s of the app's time limit for the upload and for a fallback reply. */
const MODEL_TIMEOUT_MS = READING_TIMEOUT_MS - 5000;
const MAX_COMPLETION_TOKENS = 8000;
const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'workout', strict: true, schema: MODEL_OUTPUT_JSON_SCHEMA },
};

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});

const createFailure = (reason: string) => new ApiError('model_failure', `The model ${reason}`);

function parseCompletion(body: unknown): ModelOutput {
  const { message, finish_reason: finishReason } = completionSchema.safeParse(body).data?.choices[0] ?? {};
  if (message?.refusal || finishReason === 'content_filter') throw createFailure('refused the request');
  if (finishReason === 'length') throw createFailure('reply was truncated');
  if (!message?.content) throw createFailure('reply has no content');
  // An endpoint that ignores `response_format` wraps the JSON in a Markdown code fence.
  const json = message.content.trim().replace(/^```(json)?|```$/g, '');
  const { data: output } = modelOutputSchema.safeParse(JSON.parse(json));
  if (!output) throw createFailure('reply does not match the schema');
  return output;
}

/** Returns a client that makes one chat-completions call per request. */
export function createModelClient(
  { baseUrl, name, apiKey, dailyCallLimit }: NonNullable<ServerSettings['model']>,
  timeoutMs = MODEL_TIMEOUT_MS,
): ModelClient {
  const countCall = createDailyLimit(dailyCallLimit);
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  return async (request, requestSignal) => {
    const body = JSON.stringify({
      model: name,
      messages: createMessages(request),
      response_format: RESPONSE_FORMAT,
      max_completion_tokens: MAX_COMPLETION_TOKENS,
    });
    countCall();
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([requestSignal, timeoutSignal]);
    try {
      const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
      const responseText = await response.text();
      if (!response.ok) throw createFailure(`endpoint returned status ${response.status}`);
      return parseCompletion(JSON.parse(responseText));
    } catch (error) {
      // Other errors are replaced because their messages can quote the reply or a header.
      if (error instanceof ApiError) throw error;
      if (timeoutSignal.aborted)
        throw new ApiError('model_timeout', `The model did not answer in ${timeoutMs} ms`);
      if (requestSignal.aborted) throw createFailure('call was cancelled');
      throw createFailure(
        error instanceof SyntaxError ? 'reply is not valid JSON' : 'endpoint is unreachable',
      );
    }
  };
}
