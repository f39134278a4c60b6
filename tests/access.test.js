import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { startSuite } from './support/suite.js';
import { tourEveryScreen } from './support/tour.js';

const { server, open } = await startSuite();

async function axeProblems(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`);
}

/** Text or controls that stick out sideways, text cut off without an ellipsis, and small targets. */
const layoutProblems = (page) =>
  page.evaluate(() => {
    const problems = [];
    for (const node of document.querySelectorAll(
      '[dir=auto], input, textarea, button, [role=checkbox], [role=radio], [role=tab], [role=switch]',
    )) {
      if (!node.checkVisibility({ visibilityProperty: true })) continue;
      const { left, right, width, height } = node.getBoundingClientRect();
      const { textOverflow } = getComputedStyle(node);
      const isText = node.matches('div[dir=auto]:not([role=tab]), h1, h2');
      const name = (node.getAttribute('aria-label') ?? node.textContent).slice(0, 40);
      if (left < -1 || right > innerWidth + 1) problems.push(`off screen: ${name}`);
      if (isText && textOverflow !== 'ellipsis' && node.scrollWidth > node.clientWidth + 1)
        problems.push(`cut off: ${name}`);
      if (!isText && Math.min(width, height) < 44) problems.push(`small target: ${name}`);
    }
    return problems;
  });

const SETUPS = {
  light: {},
  dark: { colorScheme: 'dark' },
  '320 px wide': { viewport: { width: 320, height: 568 } },
  '320 px wide at 200% text': { viewport: { width: 320, height: 568 }, textSize: '200%' },
};

for (const [name, { textSize, ...phone }] of Object.entries(SETUPS)) {
  test(`every screen passes axe and holds its layout: ${name}`, async () => {
    const page = await open({ ...phone, reducedMotion: 'reduce' });
    if (textSize)
      await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);

    const problems = [];
    await tourEveryScreen(server, page, async (screen) => {
      // Lets sheets settle and pressed controls return to full contrast.
      await page.waitForTimeout(250);
      const found = [...(await axeProblems(page)), ...(await layoutProblems(page))];
      problems.push(...found.map((problem) => `${screen}: ${problem}`));
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: join(process.env.SCREENSHOTS, name, `${screen}.png`) });
    });
    assert.deepEqual(problems, []);
  });
}
