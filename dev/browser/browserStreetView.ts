import { STREET_IMAGE_SIZE, type StreetPanorama, type StreetView } from "@/services/StreetView";

export type StreetViewResult = "none" | "found" | "loading";

const FACADE_COLORS = ["#E9C9A1", "#D98F73", "#F1E3C6", "#A9BFB4", "#E2B2A0", "#C9B79C", "#B7C4D6"];
const FACADE_WIDTH = 128;

let result: StreetViewResult = "none";

export function setStreetViewResult(nextResult: StreetViewResult): void {
  result = nextResult;
}

function drawFacade(column: number, seed: number): string {
  const left = column * FACADE_WIDTH;
  const floorCount = 3 + (seed % 2);
  const top = 320 - floorCount * 56;
  const windows = Array.from({ length: floorCount * 3 }, (_, index) => {
    const x = left + 16 + (index % 3) * 37;
    const y = top + 16 + Math.floor(index / 3) * 56;
    return `<rect x="${x}" y="${y}" width="22" height="34" rx="3" fill="#47606B" stroke="#FFF" stroke-width="3"/>`;
  });
  return `<rect x="${left}" y="${top}" width="${FACADE_WIDTH}" height="${380 - top}" fill="${FACADE_COLORS[seed % FACADE_COLORS.length]}"/>
    <rect x="${left}" y="${top - 12}" width="${FACADE_WIDTH}" height="12" fill="#8C5B4A"/>
    <rect x="${left + 48}" y="328" width="32" height="52" rx="4" fill="#5B4638"/>${windows.join("")}`;
}

/** A drawn street that changes with the heading, since the preview calls no Google service. */
const drawnPanorama: StreetPanorama = {
  getImageSource(heading) {
    const { width, height } = STREET_IMAGE_SIZE;
    const facades = [0, 1, 2, 3, 4].map((column) => drawFacade(column, column + heading / 15));
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
      <rect width="100%" height="100%" fill="#BFDDF0"/>${facades.join("")}
      <rect y="380" width="100%" height="24" fill="#CFCAC0"/><rect y="404" width="100%" height="76" fill="#6F7173"/>
      <text x="16" y="464" font-family="sans-serif" font-size="20" fill="#FFF">Stand-in picture</text></svg>`;
    return { uri: `data:image/svg+xml;base64,${btoa(svg)}` };
  },
};

export const browserStreetView: StreetView = {
  async findPanorama() {
    if (result === "loading") return new Promise(() => undefined);
    return result === "found" ? drawnPanorama : null;
  },
};
