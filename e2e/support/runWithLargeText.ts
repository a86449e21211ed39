import type { Page } from "@playwright/test";

/**
 * Runs `work` with text at 200%. react-native-web has no font scale and drops
 * `maxFontSizeMultiplier`, so this reads that prop from React and resizes each text element.
 */
export async function runWithLargeText(page: Page, work: () => Promise<void>): Promise<void> {
  const restoreText = await page.evaluateHandle(() => {
    interface Fiber {
      return: Fiber | null;
      memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
    }

    function findScale(element: Element): number {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }

    const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
    const originals = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of originals) {
      const scale = findScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
  });
  await work();
  await restoreText.evaluate((restore) => restore());
}
