import { FAKE_API_PORT } from './ports';
import { readRecords } from './test';

/** Opens Paste text from Home and enters `text`, in either language. */
export async function enterWorkoutText(page, text) {
  await page.getByRole('button', { name: /^(Paste text|Pegar texto)/ }).click();
  await page.getByRole('textbox', { name: /coach/ }).fill(text);
}

/** Reads `text` with the test API, from Home to Review. It uses one reading. */
export async function pasteWorkout(page, text) {
  await enterWorkoutText(page, text);
  await page.getByRole('button', { name: /^(Read|Leer)$/ }).click();
  await page.waitForURL('**/workout/*');
}

/** Sends the page's parse requests to the fake API in `mode`. */
export async function routeToFakeApi(page, mode) {
  await page.route('**/v1/parse', (route) =>
    route.continue({ url: `http://127.0.0.1:${FAKE_API_PORT}/v1/parse?mode=${mode}` }),
  );
}

/** Returns an array that collects the page's parse requests. */
export function recordParseRequests(page) {
  const requests = [];
  page.on('request', (request) => request.url().includes('/v1/parse') && requests.push(request));
  return requests;
}

export async function getReadingsUsed(page) {
  const [entitlement] = await readRecords(page, 'entitlement');
  return entitlement?.freeReadingsUsed ?? 0;
}
