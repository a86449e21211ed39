import path from "node:path";

import { chromium } from "@playwright/test";

import { LOGO_BACKGROUND_COLOR, LOGO_MARK, LOGO_SVG } from "../src/components/logoArtwork";
import { findChromium } from "./findChromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");

function buildSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

const ICONS = [
  {
    fileName: "icon.png",
    size: 1024,
    // iOS applies its own mask and rejects transparency.
    svg: buildSvg(
      "0 0 100 100",
      `<rect width="100" height="100" fill="${LOGO_BACKGROUND_COLOR}"/>${LOGO_MARK}`,
    ),
  },
  // Android shows only the central two thirds of an adaptive icon.
  { fileName: "adaptive-icon.png", size: 1024, svg: buildSvg("-25 -25 150 150", LOGO_MARK) },
  { fileName: "splash-icon.png", size: 512, svg: LOGO_SVG },
  { fileName: "favicon.png", size: 48, svg: LOGO_SVG },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, svg } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
