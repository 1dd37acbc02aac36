import { expect, openApp, test } from './support/test';

const readPicture = (page) => page.getByTestId('movement-animation').locator('svg').innerHTML();

test('the drawing of a movement plays, and is still while motion is reduced', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/movement/power-clean');
  const isPlaying = async () => {
    const picture = await readPicture(page);
    await page.clock.runFor(700);
    return picture !== (await readPicture(page));
  };
  await expect.poll(isPlaying).toBe(true);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(isPlaying).toBe(false);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(isPlaying).toBe(true);
});
