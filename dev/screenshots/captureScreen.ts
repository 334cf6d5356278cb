import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale: number;
}

const DEFAULT_VARIANT: Variant = { name: 'light', width: 390, height: 844, colorScheme: 'light', textScale: 1 };

// The default is last, so that the scene continues in it.
const VARIANTS: Variant[] = [
  { name: 'tablet', width: 834, height: 1112, colorScheme: 'light', textScale: 1 },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', width: 320, height: 720, colorScheme: 'dark', textScale: 2 },
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  DEFAULT_VARIANT,
];

const SCHEME_DELAY_MS = 100;
const LAYOUT_DELAY_MS = 450;

async function checkAccessibility(page: Page, description: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).include('#app').analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 300)} ${node.any[0]?.message ?? ''}`));
  expect.soft(findings, `axe findings in ${description}`).toEqual([]);
}

/** Saves the screen as build/screenshots/<variant>/<name>.png in every variant, and runs axe in light and dark. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { name: variantName, width, height, colorScheme, textScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    // A render in the same frame, such as a resize causes, makes the page miss the change of scheme.
    await page.waitForTimeout(SCHEME_DELAY_MS);
    await page.setViewportSize({ width, height });
    await page.evaluate(scale => document.documentElement.style.setProperty('font-size', `${scale * 100}%`), textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `build/screenshots/${variantName}/${name}.png` });
    if (width === DEFAULT_VARIANT.width) {
      await checkAccessibility(page, `${name} (${variantName})`);
    }
  }
}
