import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;
const LONG_PRESS_MS = 800;
const MOVE_STEP_COUNT = 20;

/** Waits until `target` has stopped moving, and returns its centre. */
export async function getCenter(target: Locator): Promise<Point> {
  await target.hover();
  return target.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Starts a touch at each of `startPoints`, through the browser's own input pipeline. */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  const session = await page.context().newCDPSession(page);
  let points = startPoints;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: points });

  return {
    async moveTo(...endPoints: Point[]) {
      // Gesture velocity needs events under 40 ms apart, which a busy machine does not deliver.
      const startTimeMs = Date.now();
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const progress = step / MOVE_STEP_COUNT;
        const touchPoints = points.map((start, index) => {
          const end = endPoints[index] ?? start;
          return {
            x: start.x + (end.x - start.x) * progress,
            y: start.y + (end.y - start.y) * progress,
          };
        });
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints,
          timestamp: (startTimeMs + step * FRAME_MS) / 1000,
        });
        await page.waitForTimeout(FRAME_MS);
      }
      points = endPoints;
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function longPressElement(target: Locator) {
  const touch = await startTouch(target.page(), await getCenter(target));
  await target.page().waitForTimeout(LONG_PRESS_MS);
  await touch.endTouch();
}

/** Drags from the centre of `target`, vertically, to the window coordinate `y`. */
export async function dragElement(target: Locator, y: number) {
  const start = await getCenter(target);
  const touch = await startTouch(target.page(), start);
  await touch.moveTo({ x: start.x, y });
  await touch.endTouch();
}
