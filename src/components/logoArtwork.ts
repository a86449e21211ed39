export const LOGO_BACKGROUND_COLOR = "#0E6470";

/** The pin and its globe as SVG elements on a 100 × 100 canvas, for AppLogo and the app icons. */
export const LOGO_MARK = `
  <path d="M50 81C44 71.5 26 58 26 43a24 24 0 0 1 48 0c0 15-18 28.5-24 38Z" fill="#FBF9F5"/>
  <circle cx="50" cy="43" r="15" fill="#E8902C"/>
  <g fill="none" stroke="#FBF9F5" stroke-width="1.7">
    <ellipse cx="50" cy="43" rx="6.5" ry="15.5"/>
    <path d="M34 38h32M34 48h32"/>
  </g>`;

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="23" fill="${LOGO_BACKGROUND_COLOR}"/>${LOGO_MARK}
</svg>`;
