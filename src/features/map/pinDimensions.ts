export const PIN_WIDTH = 36;
export const PIN_HEIGHT = 44;
/** The tip, as fractions of the size. The shadow lies below it. */
export const PIN_ANCHOR = { x: 0.5, y: 41 / PIN_HEIGHT };
