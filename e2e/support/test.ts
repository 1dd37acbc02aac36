import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { API_PORT } from './ports';

export { expect };

/** Sends parse requests to the test API, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  /** Matches console errors that a test provokes on purpose. */
  expectedErrorPattern: [/^Failed to load resource/, { option: true }],
  context: async ({ context, expectedErrorPattern }, runTest) => {
    const errors = [];
    context.on('weberror', (webError) => errors.push(webError.error().message));
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await context.route('**/v1/parse', (route) =>
      route.continue({ url: `http://127.0.0.1:${API_PORT}/v1/parse` }),
    );
    await runTest(context);
    expect(errors.filter((message) => !expectedErrorPattern.test(message))).toEqual([]);
  },
});

/** Stores version 1 records, keyed by `<name>:<id>`, before the next page load only. */
export async function seedRecords(page, records) {
  await page.addInitScript(
    ({ records, seedId }) => {
      if (!location.protocol.startsWith('http') || sessionStorage.getItem(seedId)) return;
      sessionStorage.setItem(seedId, 'applied');
      for (const [key, data] of Object.entries(records)) {
        localStorage.setItem(`pizarron:${key}`, JSON.stringify({ version: 1, data }));
      }
    },
    { records, seedId: crypto.randomUUID() },
  );
}

/** Opens `path` as an onboarded athlete. */
export async function openApp(page, path = '/', { profile = {}, records = {} } = {}) {
  const defaults = { id: 'test', sport: 'crossfit', level: 'advanced', goal: 'conditioning', loadUnit: 'kg' };
  await seedRecords(page, {
    'profile:0': { ...defaults, createdAt: '2027-01-01T00:00:00.000Z', ...profile },
    ...records,
  });
  await page.goto(path);
}

/** Returns the data of every stored record of the collection or document `name`. */
export function readRecords(page, name) {
  return page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => JSON.parse(localStorage[key]).data),
    `pizarron:${name}:`,
  );
}

/** Makes writes to keys that contain `keyPart` throw QuotaExceededError. Returns a function that reverts it. */
export async function failStorageWrites(page, keyPart = 'pizarron:') {
  const restoreHandle = await page.evaluateHandle((keyPart) => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes(keyPart)) throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
    return () => void (Storage.prototype.setItem = setItem);
  }, keyPart);
  return () => restoreHandle.evaluate((restore) => restore());
}

/** Calls a command that dev/ registered with `registerDevCommands`, and returns its result. */
export async function runDevCommand(page, name) {
  await page.waitForFunction((name) => Boolean(globalThis.pizarronDev?.[name]), name);
  return page.evaluate((name) => globalThis.pizarronDev[name](), name);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

/** Locates text on the visible screen; screens lower in a stack stay in the DOM. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export async function expectNoSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    seriousViolations.map(({ id, nodes }) => ({ id, html: nodes.map((node) => node.html.slice(0, 300)) })),
  ).toEqual([]);
}
