import { getReadingsUsed, recordParseRequests, routeToFakeApi } from './support/reading';
import { expect, expectNoSeriousViolations, getButton, openApp, readRecords, test } from './support/test';

async function chooseFile(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooserPromise).setFiles({ name: 'board.png', mimeType: 'image/png', buffer });
}

/** Opens Scan and picks a photo whose quadrants are red, green (top) and blue, white (bottom). */
async function openQuadrantPhoto(page, width, height) {
  await openApp(page, '/scan');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.scale(size.width / 2, size.height / 2);
      ['#f00', '#0f0', '#00f', '#fff'].forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
      });
      return canvas.toDataURL();
    },
    { width, height },
  );
  await chooseFile(page, Buffer.from(dataUrl.split(',')[1], 'base64'));
  await expect(page.getByRole('slider')).toHaveCount(4);
}

/** Returns the size of the JPEG in `request` and the colours near its corners, in reading order. */
function inspectSentPhoto(page, request) {
  return page.evaluate(async ({ imageBase64 }) => {
    const bitmap = await createImageBitmap(
      await (await fetch(`data:image/jpeg;base64,${imageBase64}`)).blob(),
    );
    const context = new OffscreenCanvas(20, 20).getContext('2d');
    context.drawImage(bitmap, 0, 0, 20, 20);
    const getColor = (x, y) =>
      [...context.getImageData(x, y, 1, 1).data.slice(0, 3)]
        .map((value) => (value > 127 ? 'f' : '0'))
        .join('');
    return {
      width: bitmap.width,
      height: bitmap.height,
      colors: [1, 18].flatMap((y) => [getColor(1, y), getColor(18, y)]),
    };
  }, request.postDataJSON());
}

async function getHandleCenter(page, name) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}

async function readPhoto(page) {
  await getButton(page, 'Read').click();
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
}

function listStoredImages(page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('pizarron-images')).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  });
}

test('acceptance check 4: a denied camera offers Settings and pasting text', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Scan board' }).first().click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByText('Allow the camera in your browser')).toBeInViewport();
  await page.getByRole('button', { name: 'Paste text instead' }).click();
  await expect(page.getByRole('textbox', { name: "Your coach's message" })).toBeVisible();
});

test('a camera photo is read, stored with its workout and counted', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  const requests = recordParseRequests(page);
  await openApp(page, '/scan');
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('slider')).toHaveCount(4);
  await expectNoSeriousViolations(page);
  await readPhoto(page);
  expect(requests[0].postDataJSON().imageBase64).toMatch(/^\/9j\//);
  const [{ workout }] = await readRecords(page, 'workingCopy');
  expect(workout).toMatchObject({ source: 'photo', title: expect.stringContaining('Stand-in') });
  expect(await listStoredImages(page)).toEqual([workout.imagePath]);
  await expect.poll(() => getReadingsUsed(page)).toBe(1);
});

test('a large photo is sent rotated and downscaled', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openQuadrantPhoto(page, 2000, 1000);
  await page.getByRole('button', { name: 'Rotate' }).click();
  await readPhoto(page);
  expect(await inspectSentPhoto(page, requests[0])).toEqual({
    width: 800,
    height: 1600,
    colors: ['00f', 'f00', 'fff', '0f0'],
  });
});

test('only the dragged crop of a rotated photo is sent', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openQuadrantPhoto(page, 1000, 800);
  await page.getByRole('button', { name: 'Rotate' }).click();
  const start = await getHandleCenter(page, 'Top left corner');
  const end = await getHandleCenter(page, 'Bottom right corner');
  const getPoint = (x, y) => ({ x: start.x + x * (end.x - start.x), y: start.y + y * (end.y - start.y) });
  await dragPointer(page, end, getPoint(0.4, 0.4));
  await dragPointer(page, getPoint(0.2, 0.2), getPoint(0.95, 0.2));
  await readPhoto(page);
  expect(await inspectSentPhoto(page, requests[0])).toEqual({
    width: expect.closeTo(320, -1),
    height: expect.closeTo(400, -1),
    colors: ['f00', 'f00', 'f00', 'f00'],
  });
});

test('a failed reading keeps the photo, which manual editing attaches', async ({ page }) => {
  await routeToFakeApi(page, 'error');
  await openQuadrantPhoto(page, 400, 300);
  await getButton(page, 'Read').click();
  await expect(page.getByText("Couldn't read this workout")).toBeInViewport();
  expect(await listStoredImages(page)).toEqual([]);
  await page.getByRole('button', { name: 'Edit manually' }).click();
  await page.waitForURL('**/workout/*');
  const [{ workout }] = await readRecords(page, 'workingCopy');
  expect(await listStoredImages(page)).toEqual([workout.imagePath]);
  expect(await getReadingsUsed(page)).toBe(0);
});

test('a file that is not an image is refused with a message', async ({ page }) => {
  await openApp(page, '/scan');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await chooseFile(page, Buffer.from('not an image'));
  await expect(page.getByText("We couldn't open the photo")).toBeInViewport();
});
