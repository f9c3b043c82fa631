import { expect } from '@playwright/test';
import axe from 'axe-core';

const CONDITIONS = [
  { name: '320', width: 320, textSize: '100%' },
  { name: 'large-text', width: 390, textSize: '200%' },
];

/** Runs in the page: the visible text that is cut off, and any that is in Latin letters. */
function readScreen() {
  const cutOff = [];
  const latin = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const text = walker.currentNode.textContent.trim();
    const element = walker.currentNode.parentElement;
    if (
      !text ||
      !element.checkVisibility() ||
      element.closest('[aria-hidden=true], [role=application]')
    )
      continue;

    // People's own words run in their own direction, and may be in any script.
    const interfaceText = text.replace(/[\u2066\u2068].*?\u2069/g, '');
    if (/[a-z]{2}/i.test(interfaceText) && !element.closest('[dir=auto]'))
      latin.push(text);

    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const box = range.getBoundingClientRect();
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX } = getComputedStyle(frame);
      if (frame !== document.body && /auto|scroll/.test(overflowX)) break;
      const edges = frame.getBoundingClientRect();
      const confines =
        overflowX === 'hidden' ||
        frame.matches('[role=button], [role=radio], [role=tab]');
      if (
        confines &&
        (box.left < edges.left - 4 || box.right > edges.right + 4)
      )
        cutOff.push(text);
    }
  }
  return { cutOff: [...new Set(cutOff)], latin };
}

async function violationsOn(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
}

async function settle(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Holds the screen to WCAG AA, to Arabic-only interface text in Arabic, and to no text cut off
 * at its own size, at 320 px and at 200% text. With SCREENSHOTS set to a folder, it saves each.
 */
export async function inspect(page, screen) {
  await page.getByRole('heading').first().waitFor();
  const viewport = page.viewportSize();
  const locale = await page.evaluate(() => document.documentElement.lang);

  for (const { name, width, textSize } of [
    ...CONDITIONS,
    { name: 'usual', width: viewport.width, textSize: '' },
  ]) {
    await page.setViewportSize({ width, height: viewport.height });
    await page.evaluate(
      (size) => (document.documentElement.style.fontSize = size),
      textSize,
    );
    await settle(page);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${screen}-${locale}-${name}.png`,
      });

    const { cutOff, latin } = await page.evaluate(readScreen);
    expect.soft(cutOff, `text cut off on ${screen} (${name})`).toEqual([]);
    if (locale === 'ar')
      expect.soft(latin, `Latin text on ${screen}`).toEqual([]);
  }

  await page.evaluate(axe.source);
  // Polled, as a map's pins overlap for a moment while it moves.
  await expect
    .configure({ soft: true })
    .poll(() => violationsOn(page), {
      message: `WCAG AA on ${screen}`,
      timeout: 45_000,
    })
    .toEqual([]);
}
