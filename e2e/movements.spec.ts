import { expect, expectNoSeriousViolations, getButton, getVisibleText, openApp, test } from './support/test';

const getCards = (page) => page.getByTestId('movement-card');
const getSearchField = (page) => page.getByRole('textbox', { name: /Search movements|Buscar movimientos/ });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Returns the name on the highest card. The list recycles its rows, so DOM order is not screen order. */
function getTopCardName(page) {
  return getCards(page).evaluateAll((cards) => {
    const listTop = document.querySelector('[data-testid="movement-list"]').getBoundingClientRect().top;
    return cards
      .map((card) => ({ name: card.ariaLabel, top: card.getBoundingClientRect().top }))
      .filter(({ top }) => top >= listTop)
      .sort((first, second) => first.top - second.top)[0]?.name;
  });
}

function scrollListToEnd(page) {
  return expect(async () => {
    await page.getByTestId('movement-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getButton(page, 'Assisted pistol')).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

test('search finds abbreviations, Spanish names and typos, with the best match on top', async ({ page }) => {
  await openApp(page, '/movements');
  await expect(getHeading(page, 'Most common')).toBeInViewport();
  await expectNoSeriousViolations(page);
  await scrollListToEnd(page);
  const expectedNames = {
    squat: 'Air squat',
    t2b: 'Toes-to-bar',
    lagartijas: 'Push-up',
    thurster: 'Thruster',
    'db hang snatch': 'Dumbbell snatch',
  };
  for (const [query, expectedName] of Object.entries(expectedNames)) {
    await getSearchField(page).fill(query);
    await expect.poll(() => getTopCardName(page)).toBe(expectedName);
  }
});

test('each empty state offers a way back to results', async ({ page }) => {
  await openApp(page, '/movements');
  await page.getByRole('radio', { name: 'Hyrox' }).click();
  await expect.poll(() => getTopCardName(page)).toBe('Run');
  await getSearchField(page).fill('pistol');
  await expect(page.getByText('No results in Hyrox')).toBeVisible();
  await getButton(page, 'Search all categories').click();
  await expect.poll(() => getTopCardName(page)).toBe('Pistol');
  await getSearchField(page).fill('<zzzz>');
  await expect(page.getByText('No movement found')).toBeVisible();
  await getButton(page, 'Show all movements').click();
  await expect(getHeading(page, 'Most common')).toBeInViewport();
});

test('offline, a detail keeps the tab bar, links to its scaling options and returns to the search', async ({
  page,
  context,
}) => {
  await openApp(page, '/movements');
  await getSearchField(page).fill('t2b');
  await context.setOffline(true);
  await getButton(page, 'Toes-to-bar').click();
  for (const name of ['Toes-to-bar', 'Steps', 'Common faults', 'Scaling options', 'Warm-up drills']) {
    await expect(getHeading(page, name)).toBeVisible();
  }
  await expect(page.getByRole('listitem')).toHaveCount(4);
  await expect(page.getByRole('tab', { name: 'Movements' })).toBeInViewport();
  await expectNoSeriousViolations(page);
  await getButton(page, /^V-up/).click();
  await expect(getHeading(page, 'V-up')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Toes-to-bar')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSearchField(page)).toHaveValue('t2b');
});

test('the list keeps its scroll position behind a detail', async ({ page }) => {
  await openApp(page, '/movements');
  await scrollListToEnd(page);
  await getButton(page, 'Assisted pistol').click();
  await expect(getHeading(page, 'Steps')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Assisted pistol')).toBeInViewport();
});

test('inside a workout, a detail and its linked movements have no tab bar', async ({ page }) => {
  await openApp(page, '/movement/pull-up');
  await getButton(page, /^Banded pull-up/)
    .first()
    .click();
  await expect(getHeading(page, 'Banded pull-up')).toBeVisible();
  await expect(page).toHaveURL('/movement/banded-pull-up');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a skill links to its plan, above the list of plans', async ({ page }) => {
  await openApp(page, '/movements/pull-up');
  await getButton(page, /^First pull-up/).click();
  await expect(getHeading(page, 'Before you start')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Plans')).toBeVisible();
});

for (const path of [
  '/movement/constructor',
  '/movements/unknown',
  '/plans/unknown',
  '/plans/movement/unknown',
]) {
  test(`${path} shows the missing-record screen`, async ({ page }) => {
    await openApp(page, path);
    await getButton(page, 'Go to Home').click();
    await expect(getButton(page, /^Paste text/)).toBeVisible();
  });
}

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('an English query opens the Spanish guide', async ({ page }) => {
    await openApp(page, '/movements');
    await getSearchField(page).fill('deadlifts');
    await getButton(page, 'Peso muerto').click();
    await expect(getVisibleText(page, 'La espalda baja se redondea.')).toBeVisible();
  });
});
