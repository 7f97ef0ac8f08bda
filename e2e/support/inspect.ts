import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { brokenWords, cutFields, smallTargets, spilledTexts } from './flaws';

const VIEWS = [
  { name: '390', width: 390, height: 844, textScale: 1 },
  { name: '320', width: 320, height: 640, textScale: 1 },
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
];

/** In the page: scales text as a phone's font setting does, leaving everything else its size. */
function scaleText(factor) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) style.setProperty(property, `${parseFloat(value) * factor}px`);
    }
  }
}

/**
 * Checks what is on screen with axe, and for the flaws of layout at 390 and 320 wide and with text at twice its size.
 * With SCREENSHOTS set to a folder, it leaves a picture of each there.
 */
export async function inspect(page, screen) {
  const name = `${screen}.${await page.evaluate(() => navigator.language)}`;
  await page.evaluate(() => document.fonts.ready);
  const viewport = page.viewportSize();
  for (const { textScale, name: view, ...size } of VIEWS) {
    await page.setViewportSize(size);
    await page.evaluate(scaleText, textScale);
    // A sheet is still sliding in for this long.
    await page.waitForTimeout(300);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.${view}.png`) });
    for (const find of [spilledTexts, brokenWords, cutFields, smallTargets])
      expect.soft(await page.evaluate(find), `${find.name} in ${name} at ${view}`).toEqual([]);
    await page.evaluate(scaleText, 1 / textScale);
  }
  await page.setViewportSize(viewport);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`),
      name,
    )
    .toEqual([]);
}
