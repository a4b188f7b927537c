import type { Locator, Page } from '@playwright/test';
import { SAINT_GEORGE } from '../dev/fake-server/staffFixtures';
import { createAdminOptions } from '../scripts/screenshots/staffSteps';
import { expect, test } from './support/fixtures';

/** Open sea in the fitted view of Jounieh, clear of pins and controls. */
const EMPTY_POINT = { x: 80, y: 200 };

function getPin(page: Page, name: string): Locator {
  return page.getByTestId('map-surface').getByRole('button', { name });
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The horizontal distance between two pins, which doubles with each zoom level. */
async function getPinSpan(page: Page): Promise<number> {
  const first = await getCenter(getPin(page, 'Holy Spirit'));
  const second = await getCenter(getPin(page, 'Saint Nicholas'));
  return second.x - first.x;
}

async function dragRight(
  page: Page,
  from: { x: number; y: number },
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + 100, from.y, { steps: 20 });
  await page.mouse.up();
}

test.use({ hasTouch: true });

test.describe('the map of Home', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch();
    await page.getByRole('radio', { name: 'Map' }).click();
    // A trial click waits until the camera has come to rest.
    await getPin(page, 'Holy Spirit').click({ trial: true });
  });

  test('a drag pans the map', async ({ page }) => {
    const pin = getPin(page, 'Holy Spirit');
    const { x } = await getCenter(pin);

    await dragRight(page, EMPTY_POINT);

    await expect
      .poll(async () => (await getCenter(pin)).x)
      .toBeCloseTo(x + 100, 0);
  });

  test('a drag that begins on a pin pans the map', async ({ page }) => {
    const pin = getPin(page, 'Holy Spirit');
    const start = await getCenter(pin);

    await dragRight(page, start);

    await expect
      .poll(async () => (await getCenter(pin)).x)
      .toBeGreaterThan(start.x + 80);
  });

  test('a double tap zooms in one level', async ({ page }) => {
    const span = await getPinSpan(page);

    await page.mouse.dblclick(EMPTY_POINT.x, EMPTY_POINT.y);

    await expect.poll(() => getPinSpan(page)).toBeCloseTo(2 * span, 0);
  });

  test('a pinch zooms by the ratio of the finger distances', async ({
    page,
  }) => {
    const span = await getPinSpan(page);
    const session = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove', distance: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          EMPTY_POINT,
          { ...EMPTY_POINT, x: EMPTY_POINT.x + distance },
        ],
      });

    await touch('touchStart', 60);
    await touch('touchMove', 90);
    await touch('touchMove', 120);

    await expect.poll(() => getPinSpan(page)).toBeCloseTo(2 * span, 0);
  });

  test('a tap on a pin shows its card', async ({ page }) => {
    await getPin(page, 'Saint Nicholas').click();

    await expect(page.getByTestId('church-row')).toContainText(
      'Saint Nicholas',
    );
  });
});

test('a tap in Church Form moves the pin to the tapped point', async ({
  app,
  page,
}) => {
  await app.launch(
    createAdminOptions({
      name: 'ChurchForm',
      params: { churchId: SAINT_GEORGE.id },
    }),
  );
  const surface = page.getByTestId('map-surface');
  const position = { x: 70, y: 90 };

  await surface.click({ position });

  const getTipOffset = async () => {
    const [pin, map] = await Promise.all([
      surface.getByRole('img').boundingBox(),
      surface.boundingBox(),
    ]);
    return (
      pin &&
      map && {
        x: Math.round(pin.x + pin.width / 2 - map.x),
        y: Math.round(pin.y + pin.height - map.y),
      }
    );
  };
  await expect.poll(getTipOffset).toEqual(position);
});
