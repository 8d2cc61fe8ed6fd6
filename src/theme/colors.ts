export const colors = {
  brand: '#FF7B00',
  brandWash: '#FFF7EF',
  link: '#A84700',
  action: '#2D2D2D',
  tabBar: '#111111',
  summary: '#1E293B',
  background: '#F0F2F6',
  surface: '#FFFFFF',
  border: '#E2E4E9',
  inputBorder: '#868B96',
  text: '#1A1A1A',
  textSecondary: '#5B6270',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#C3CAD6',
  backdrop: 'rgba(17, 17, 17, 0.55)',
  transparent: 'transparent',
} as const;

/** Each `text` has a contrast of at least 4.5:1 on its `tint`. */
export const tones = {
  neutral: {text: colors.textSecondary, tint: colors.background},
  brand: {text: colors.link, tint: '#FFE9D4'},
  success: {text: '#12712B', tint: '#E7F8EA'},
  info: {text: '#1D55C7', tint: '#E3ECFF'},
  warning: {text: '#854F0B', tint: '#FFF3D1'},
  danger: {text: '#B91414', tint: '#FBE8E8'},
  /** Solid orange, for the current or selected item. */
  accent: {text: colors.text, tint: colors.brand},
  /** Solid white, for use on an orange or slate card. */
  plain: {text: colors.text, tint: colors.surface},
} as const;

export type Tone = keyof typeof tones;

const lightSurface = {
  text: colors.text,
  textSecondary: colors.textSecondary,
  link: colors.link,
  error: tones.danger.text,
  divider: colors.border,
  indicator: colors.brand,
};

/** The colours of content on each kind of container. `control` fills chips and icon buttons. */
export const surfaces = {
  page: {...lightSurface, control: colors.surface},
  card: {...lightSurface, control: colors.background},
  // White on the brand orange has a contrast of only 2.6:1.
  hero: {
    text: colors.text,
    textSecondary: colors.text,
    link: colors.text,
    error: '#4D0000',
    divider: '#FFBD80',
    indicator: colors.text,
    control: colors.surface,
  },
  summary: {
    text: colors.textInverse,
    textSecondary: colors.textInverseSecondary,
    link: colors.brand,
    error: '#FFB4AB',
    divider: '#414B5A',
    indicator: colors.brand,
    control: '#414B5A',
  },
} as const;

export type SurfaceName = keyof typeof surfaces;
export type SurfaceColors = (typeof surfaces)[SurfaceName];
