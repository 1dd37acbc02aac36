import { readdirSync } from 'node:fs';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildPendingResult, keyRecords } from '@/__tests__/support/results';
import { buildWorkout } from '@/__tests__/support/workouts';
import { generateSampleHistory } from '@/dev/sample-history';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { advanceSession, createSession } from '@/lib/session/session';

import { expect, expectNoSeriousViolations, openApp, test } from './support/test';

const LONG_TITLE = 'Aniversario del box: entrenamiento en parejas con relevos y cierre de resistencia';

const workout = buildWorkout({ ...CLASS_DRAFT, title: LONG_TITLE, unparsedLines: ['Nos vemos a las 7'] });
const pendingResult = buildPendingResult({ workoutTitle: LONG_TITLE });
const { workouts, results } = generateSampleHistory(20, Date.now());
const session = createSession(workout, DEFAULT_PROFILE_VALUES, () => crypto.randomUUID());
const records = {
  ...keyRecords('workout', [workout, ...workouts]),
  ...keyRecords('result', results),
  ...keyRecords('pendingResult', [pendingResult]),
  'session:0': advanceSession(session, Date.now()),
};

/** The URL of each route that needs parameters; any other route is its own URL. */
const URLS_BY_ROUTE = {
  '/+not-found': '/missing',
  '/history/[id]': `/history/${results[0].id}`,
  '/movement/[id]': '/movement/thruster',
  '/movements/[id]': '/movements/strict-handstand-push-up',
  '/plans/[id]': '/plans/double-unders',
  '/plans/movement/[id]': '/plans/movement/double-under',
  '/result/edit/[id]': `/result/edit/${results[1].id}`,
  '/result/new': `/result/new?workoutId=${workout.id}`,
  '/result/pending/[id]': `/result/pending/${pendingResult.id}`,
  '/workout/[id]': `/workout/${workout.id}`,
  '/workout/[id]/details': `/workout/${workout.id}/details`,
  '/workout/[id]/line': `/workout/${workout.id}/line?partIndex=0&lineIndex=0`,
  '/workout/[id]/part': `/workout/${workout.id}/part?partIndex=1`,
};

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+native-intent/.test(file))
  .map((file) => `/${file}`.replaceAll('\\', '/').replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** Matches a dotted or camel-case translation key, an unfilled placeholder and a stringified non-text value. */
const RAW_TEXT_PATTERN = /\b[a-z]{2,}(\.[a-z]|[A-Z])\w+|\{\{|\bundefined\b|\bNaN\b|\[object/g;

/** Returns the text of each element that crosses a side of the window, outside horizontal scroll views. */
function listOverflowingElements(page) {
  return page.evaluate(() => {
    const isScrollable = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || isScrollable(element.parentElement));
    return [...document.querySelectorAll('#root :is(div, button, input, textarea, h1)')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isScrollable(element.parentElement);
      })
      .map((element) => element.textContent.slice(0, 80));
  });
}

for (const locale of ['es-MX', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale, contextOptions: { reducedMotion: 'reduce' } });

    for (const route of ROUTES) {
      test(`${route} is accessible, translated and within the window`, async ({ page }) => {
        if (route === '/onboarding') await page.goto(route);
        else await openApp(page, URLS_BY_ROUTE[route] ?? route, { records });
        await expect(page.getByRole('button').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
        await expect(page.getByText(/^(Not found|No lo encontramos)$/)).toHaveCount(
          route === '/+not-found' ? 1 : 0,
        );

        await expectNoSeriousViolations(page);
        const text = await page.locator('body').ariaSnapshot();
        expect(text.match(RAW_TEXT_PATTERN)).toBeNull();
        expect(await listOverflowingElements(page)).toEqual([]);
      });
    }
  });
}
