import { expect } from '@playwright/test';
import { capture } from './capture.mjs';
import { setOffline } from './device.mjs';

const RETRY_LABEL = /Tentar de novo|Try again/;

/** Waits until `locator` is wholly on screen, which is also when a sheet has finished opening. */
export async function captureInViewport(page, locator, name) {
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  await capture(page, name);
}

export async function captureVisible(page, locator, name) {
  await expect(locator).toBeVisible();
  await capture(page, name);
}

/** Captures the current screen under its Offline banner, then reconnects. */
export async function captureOffline(page, name) {
  const banner = page.getByText('Offline.').filter({ visible: true }).last();
  await setOffline(page, true);
  await captureVisible(page, banner, name);
  await setOffline(page, false);
  await expect(banner).toBeHidden();
}

/** Captures the loading and error states of the request to `url` that `open` causes, then retries. */
export async function captureRequestStates(page, url, name, open) {
  let releaseResponse;
  const responseGate = new Promise(resolve => {
    releaseResponse = resolve;
  });
  await page.route(url, async route => {
    await responseGate;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await open();
  await captureVisible(page, page.getByRole('progressbar'), `${name}-loading`);
  releaseResponse();
  const retryButton = page.getByRole('button', { name: RETRY_LABEL });
  await captureVisible(page, retryButton, `${name}-error`);
  await page.unroute(url);
  await retryButton.click();
  await expect(retryButton).toBeHidden();
}

/** With large text a sheet scrolls. The trial click waits for it to open and scrolls to its end. */
export async function captureSheet(page, name) {
  const lastButton = page.getByRole('dialog').getByRole('button').last();
  await lastButton.click({ trial: true });
  await captureInViewport(page, lastButton, name);
}

export async function closeSheet(page) {
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
