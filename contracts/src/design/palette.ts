/** Shared by the app, the tile renderer, the console and the share page. */
export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

const lightPalette = {
  background: '#F6F0E6',
  surface: '#FFFCF7',
  surfaceMuted: '#EDE3D3',
  surfaceSelected: '#FFFCF7',
  border: '#E2D6C3',
  text: '#221D18',
  textMuted: '#665B4E',
  accent: '#FB8C45',
  onAccent: '#221D18',
  accentText: '#A3410C',
  accentSoft: '#FDE5D0',
  secondary: '#DCE7DF',
  onSecondary: '#2A5444',
  danger: '#AE2A1F',
  dangerSoft: '#F9DEDA',
  scrim: '#14100C99',
  shadow: '#221D1824',
  markerBorder: '#FFFFFF',
  mapLand: '#F3ECDF',
  mapBuilding: '#E6DAC6',
  mapStreet: '#FFFDF9',
  mapPark: '#D3E0C8',
  mapWater: '#B9D3D8',
  routeLine: '#E8701F',
  userPosition: '#2473D6',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#1B1815',
  surface: '#27221D',
  surfaceMuted: '#352E27',
  surfaceSelected: '#5C5145',
  border: '#40382F',
  text: '#F3ECE1',
  textMuted: '#B8AB9A',
  accentText: '#FFA970',
  accentSoft: '#47301F',
  secondary: '#293932',
  onSecondary: '#ABD0BD',
  danger: '#FF9489',
  dangerSoft: '#47231F',
  shadow: '#00000059',
  mapLand: '#211D19',
  mapBuilding: '#2E2822',
  mapStreet: '#433B32',
  mapPark: '#24322A',
  mapWater: '#1C3038',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: darkPalette,
};
