import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

/** In the page: the texts that run off the side of the screen or out of the box that holds them. */
function spilledTexts() {
  const sideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || sideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && text.textContent && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const holder = text.parentElement.getBoundingClientRect();
      const offScreen = (box.left < -1 || box.right > innerWidth + 1) && !sideways(text);
      const outOfHolder =
        box.left < holder.left - 1 || box.right > holder.right + 1 || box.bottom > holder.bottom + 1;
      const cut =
        text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
      return offScreen || outOfHolder || cut;
    })
    .map((text) => text.textContent);
}

/**
 * Checks what is on screen with axe, and that no text spills at 390 and 320 wide or at twice its size.
 * With SCREENSHOTS set to a folder, it leaves a picture of each there.
 */
export async function inspect(page, name) {
  await page.evaluate(() => document.fonts.ready);
  const viewport = page.viewportSize();
  for (const { textScale, name: view, ...size } of VIEWS) {
    await page.setViewportSize(size);
    await page.evaluate(scaleText, textScale);
    // A sheet is still sliding in for this long.
    await page.waitForTimeout(300);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.${view}.png`) });
    expect.soft(await page.evaluate(spilledTexts), `${name} at ${view}`).toEqual([]);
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
