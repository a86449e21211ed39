export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 20 };

export const RADII = { small: 8, card: 12, sheet: 20, pill: 999 };

export const DURATIONS_MS = { fast: 120, medium: 200, slow: 320 };

export const MIN_TOUCH_SIZE = 44;
