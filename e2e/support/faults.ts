import type { Route } from '@playwright/test';

import type { Phone } from './Phone';

export const SYNC_URL_PATTERN = /\/sync(\?|$)/;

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

/** Lasts until the app restarts. */
export async function stallImageDecoding({ page }: Phone, options: { afterImageCount: number }) {
  await page.evaluate(({ afterImageCount }) => {
    const decodeImage = window.createImageBitmap.bind(window);
    let imageCount = 0;
    window.createImageBitmap = (image: ImageBitmapSource) =>
      imageCount++ < afterImageCount ? decodeImage(image) : new Promise(() => {});
  }, options);
}
