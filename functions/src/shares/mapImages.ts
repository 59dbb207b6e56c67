import type { ColorScheme, Size } from '@hereabouts/contracts';

interface MapImage {
  /** The image's URL is the share's URL, a slash and this name. */
  fileName: string;
  size: Size;
  colorScheme: ColorScheme;
}

const PAGE_MAP_SIZE = { width: 400, height: 320 };

export const MAP_IMAGES = {
  light: {
    fileName: 'map-light.png',
    size: PAGE_MAP_SIZE,
    colorScheme: 'light',
  },
  dark: { fileName: 'map-dark.png', size: PAGE_MAP_SIZE, colorScheme: 'dark' },
  /** 1200 × 630 px, which messengers show without cropping. */
  linkPreview: {
    fileName: 'preview.png',
    size: { width: 600, height: 315 },
    colorScheme: 'light',
  },
} satisfies Record<string, MapImage>;
