import { once } from 'node:events';

import { workoutSchema } from '@/lib/workout/schema';
import { createDailyLimit } from '@/server/model/daily-limit';

import {
  MODEL_API_KEY,
  PHOTO_BODY,
  PROFILE,
  replyWithMessage,
  replyWithOutput,
  startApiWithModel,
  TEXT_BODY,
} from '../../support/api';

const PARTIAL_TEXT_BODY = { kind: 'text', text: 'AMRAP 12\n10 burpees\n7 zorblax flips' };
const NO_WORKOUT_BODY = { kind: 'text', text: 'Hola a todos, el box cierra por el puente' };
const BUILD_BODY = { kind: 'build', minutes: 20, equipment: ['none'] };

function buildOutput({ timeCapSec = 900, name = 'burpees' } = {}) {
  const lines = [{ sourceText: `10 ${name}`, name, reps: 10 }];
  return { title: 'Model reply', parts: [{ format: 'amrap', timeCapSec, lines }] };
}

const OUTPUT_JSON = JSON.stringify(buildOutput());

test('a photo is one chat-completions call with a strict schema', async () => {
  const api = await startApiWithModel(replyWithOutput(buildOutput()));
  const { body } = await api.post(PHOTO_BODY);
  expect(workoutSchema.parse(body)).toMatchObject({
    source: 'photo',
    parts: [{ lines: [{ movementId: 'burpee', reps: 10 }] }],
  });
  expect(api.modelRequests).toHaveLength(1);
  const [modelRequest] = api.modelRequests;
  expect(modelRequest.headers.authorization).toBe(`Bearer ${MODEL_API_KEY}`);
  const url = `data:image/jpeg;base64,${PHOTO_BODY.imageBase64}`;
  expect(modelRequest.body).toMatchObject({
    model: 'test-model',
    messages: [{ role: 'system' }, { role: 'user', content: [{ type: 'image_url', image_url: { url } }] }],
    response_format: { type: 'json_schema', json_schema: { strict: true, schema: { type: 'object' } } },
  });
  const schemaJson = JSON.stringify(modelRequest.body.response_format, (_key, node) => {
    if (node.properties)
      expect(node).toMatchObject({ additionalProperties: false, required: Object.keys(node.properties) });
    return node;
  });
  expect(schemaJson).not.toMatch(/"(\$schema|default|(min|max)(imum|Length|Items))"/);
});

test('a fully understood text makes no model call', async () => {
  const api = await startApiWithModel(replyWithOutput(buildOutput()));
  expect((await api.post(TEXT_BODY)).body.timeCapSec).toBe(720);
  expect(api.modelRequests).toHaveLength(0);
});

test('a partly understood text goes to the model, as user content only', async () => {
  const api = await startApiWithModel(replyWithOutput(buildOutput()), { environment: { MODEL_API_KEY: '' } });
  expect((await api.post(PARTIAL_TEXT_BODY)).body.title).toBe('Model reply');
  const [{ body, headers }] = api.modelRequests;
  expect(body.messages[0].content).not.toContain('zorblax');
  expect(body.messages[1]).toEqual({ role: 'user', content: PARTIAL_TEXT_BODY.text });
  expect(headers.authorization).toBeUndefined();
});

test('JSON in a code fence is accepted', async () => {
  const api = await startApiWithModel(replyWithMessage({ content: `\`\`\`json\n${OUTPUT_JSON}\n\`\`\`\n` }));
  expect((await api.post(PHOTO_BODY)).status).toBe(200);
});

test('data that is not an image makes no model call', async () => {
  const api = await startApiWithModel(replyWithOutput(buildOutput()));
  expect((await api.post({ kind: 'photo', imageBase64: btoa('plain text') })).status).toBe(400);
  expect(api.modelRequests).toHaveLength(0);
});

test('when the model finds no workout, only a partial parse is returned', async () => {
  const api = await startApiWithModel(replyWithOutput({ parts: [] }));
  const responses = await Promise.all(
    [PHOTO_BODY, NO_WORKOUT_BODY, PARTIAL_TEXT_BODY].map((body) => api.post(body)),
  );
  expect(responses.map(({ status }) => status)).toEqual([422, 422, 200]);
});

test.each([
  ['a refusal', replyWithMessage({ content: null, refusal: 'zorblax' }), 502, /refused/],
  ['a content filter', replyWithMessage(null, 'content_filter'), 502, /refused/],
  ['truncation', replyWithMessage({ content: OUTPUT_JSON }, 'length'), 502, /truncated/],
  ['invalid JSON', replyWithMessage({ content: 'zorblax {' }), 502, /not valid JSON/],
  ['an unknown key', replyWithOutput({ ...buildOutput(), zorblax: 1 }), 502, /schema/],
  ['an impossible duration', replyWithOutput(buildOutput({ timeCapSec: 1e6 })), 502, /limits/],
  ['no choices', (response) => response.json({}), 502, /no content/],
  ['status 429', (response) => response.status(429).send(MODEL_API_KEY), 502, /429/],
  ['status 500', (response) => response.sendStatus(500), 502, /500/],
  ['a dropped connection', (response) => response.destroy(), 502, /unreachable/],
  ['a hang', () => {}, 504, /did not answer/],
  ['a hang in the body', (response) => response.write('{'), 504, /did not answer/],
])('%s fails a photo, while a text and a build fall back', async (_name, sendReply, status, message) => {
  const api = await startApiWithModel(sendReply, { modelTimeoutMs: status === 504 ? 100 : undefined });
  expect(await api.post(PHOTO_BODY)).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
  expect((await api.post(NO_WORKOUT_BODY)).status).toBe(status);

  const { parts, unparsedLines = [] } = (await api.post(PARTIAL_TEXT_BODY)).body;
  const unknownNames = parts[0].lines.filter((line) => !line.movementId).map((line) => line.rawName);
  expect(parts[0].lines[0]).toMatchObject({ movementId: 'burpee', reps: 10 });
  expect([...unknownNames, ...unparsedLines].join()).toContain('zorblax');

  expect((await api.post(BUILD_BODY)).body.source).toBe('generated');
  for (const content of [MODEL_API_KEY, 'zorblax', PHOTO_BODY.imageBase64])
    expect(JSON.stringify(api.logEntries)).not.toContain(content);
});

test('a client disconnect cancels the model call', async () => {
  const controller = new AbortController();
  let closePromise;
  const api = await startApiWithModel(
    (response) => {
      closePromise = once(response, 'close');
      controller.abort();
    },
    { modelTimeoutMs: 600_000 },
  );
  const logPromise = once(api.logEvents, 'Client disconnected');
  await expect(api.post(PHOTO_BODY, { signal: controller.signal })).rejects.toThrow('aborted');
  await closePromise;
  expect(await logPromise).toMatchObject([{ kind: 'photo' }]);
});

test.each([
  ['fits the request', buildOutput(), true],
  ['is too long', buildOutput({ timeCapSec: 2400 }), false],
  ['needs other equipment', buildOutput({ name: 'thrusters' }), false],
])("the model's session that %s", async (_name, output, isExpected) => {
  const api = await startApiWithModel(replyWithOutput(output));
  const { status, body } = await api.post({ ...BUILD_BODY, profile: { ...PROFILE, bodyWeightKg: 80 } });
  expect([status, body.title === 'Model reply']).toEqual([200, isExpected]);
  const { allowedMovements, ...athlete } = JSON.parse(api.modelRequests[0].body.messages[1].content);
  expect(athlete).toEqual({ ...PROFILE, language: 'es', workMinutes: 15 });
  expect(allowedMovements).toContain('Burpee');
  expect(allowedMovements).not.toContain('Thruster');
});

describe('the daily limit', () => {
  afterEach(() => jest.restoreAllMocks());

  test('stops model calls, and leaves the parser and the generator available', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T23:00:00Z'));
    const api = await startApiWithModel(replyWithOutput(buildOutput()), {
      environment: { MODEL_DAILY_CALL_LIMIT: '1' },
    });
    expect((await api.post(PHOTO_BODY)).status).toBe(200);
    const response = await api.post(PHOTO_BODY);
    expect(response).toMatchObject({ status: 503, body: { error: 'daily_limit_reached' } });
    expect(response.headers.get('Retry-After')).toBe('3600');
    expect((await api.post(PARTIAL_TEXT_BODY)).status).toBe(200);
    expect((await api.post(BUILD_BODY)).status).toBe(200);
    expect(api.modelRequests).toHaveLength(1);
  });

  test('resets at midnight UTC', () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T23:59:59Z'));
    const countCall = createDailyLimit(1);
    countCall();
    expect(countCall).toThrow('daily limit');
    nowSpy.mockReturnValue(Date.parse('2027-01-08T00:00:00Z'));
    expect(countCall).not.toThrow();
  });
});
