import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { rootDirectory } from '../../scripts/environment.mjs';
import { findSmallTouchTargets } from './touchTargets.mjs';

const FAILING_IMPACTS = ['serious', 'critical'];

// These rules concern keyboard use and page structure in a browser, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'document-title'];

async function waitForRendering() {
  await document.fonts.ready;
  await Promise.allSettled([...document.images].map(image => image.decode()));
  const finiteAnimations = document
    .getAnimations()
    .filter(animation => animation.effect.getComputedTiming().endTime !== Infinity);
  await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('.system-bars')
    .exclude('.collapsed-panel')
    .exclude('iframe')
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

/**
 * Writes screenshots/<variant>/<name>.png. A serious accessibility violation or a small touch
 * target fails the test, which continues so that its other screenshots are written. Wait for the
 * screen's content first.
 */
export async function capture(page, name) {
  await page.evaluate(waitForRendering);
  await page.screenshot({
    path: path.join(rootDirectory, 'screenshots', test.info().project.name, `${name}.png`),
    style: '.collapsed-panel { display: none; }',
  });
  const violations = await findAccessibilityViolations(page);
  expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
}
