import type { Route } from '@playwright/test';

import type { Phone } from './Phone';

export const SYNC_URL_PATTERN = /\/sync(\?|$)/;
export const PEDESTAL_URL_PATTERN = '**/exhibits/*/pedestal';

function createPause() {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  return { resumed, resume };
}

/** Holds back the requests to `url` until the returned function is called. */
export async function stallRequests({ page }: Phone, url: string | RegExp): Promise<() => void> {
  const { resumed, resume } = createPause();
  await page.route(url, (route) => resumed.then(() => route.fallback()));
  return resume;
}

/** Splits the next pull that has exhibits into two pages, and holds back the second one. */
export async function stallRestore({ page }: Phone): Promise<() => void> {
  const { resumed, resume } = createPause();
  let isSplit = false;

  async function splitPull(route: Route) {
    if (isSplit) return route.fallback();
    const json = await (await route.fetch()).json();
    const remainingCount = json.exhibits?.length ?? 0;
    if (remainingCount === 0) return route.fulfill({ json });

    isSplit = true;
    await page.route(SYNC_URL_PATTERN, (next) => resumed.then(() => next.fulfill({ json })), {
      times: 1,
    });
    return route.fulfill({ json: { ...json, exhibits: [], hasMore: true, remainingCount } });
  }

  await page.route(SYNC_URL_PATTERN, splitPull);
  return resume;
}

export async function failRequests(
  { page }: Phone,
  url: string | RegExp,
  { status, code }: { status: number; code: string },
) {
  await page.route(url, (route) => route.fulfill({ status, json: { code, message: code } }));
}

/** Drops the connection of every API request, except those of the test login. */
export async function abortRequests({ page }: Phone) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/dev/'),
    (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.fallback()),
  );
}

/** Lasts until the app restarts. The preview's files are object URLs. */
export async function failFileWrites({ page }: Phone) {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated failure to write a file');
    };
  });
}

/** Lasts until the app restarts. */
export async function stallImageDecoding({ page }: Phone, options: { afterImageCount: number }) {
  await page.evaluate(({ afterImageCount }) => {
    const decodeImage = window.createImageBitmap.bind(window);
    let imageCount = 0;
    window.createImageBitmap = (image: ImageBitmapSource) =>
      imageCount++ < afterImageCount ? decodeImage(image) : new Promise(() => {});
  }, options);
}

/** Stops batched work at its next `yieldToEventLoop`. Lasts until the app restarts. */
export async function stallBatches({ page }: Phone) {
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (setTimer, _receiver, parameters) =>
        new Error().stack?.includes('yieldToEventLoop')
          ? 0
          : Reflect.apply(setTimer, window, parameters),
    });
  });
}
