export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const SCREEN_MARGIN = 20;

export const RADII = {
  thumbnail: 12,
  control: 14,
  card: 16,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;
export const MIN_BUTTON_HEIGHT = 54;

export const ANIMATION_DURATION_MS = 240;
