export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 16,
} as const;

export const radii = {
  input: 12,
  chip: 12,
  button: 15,
  card: 16,
  hero: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 50,
  button: 54,
  tile: 36,
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
} as const;

export const shadows = {
  header: '0 4px 12px rgba(17, 17, 17, 0.06)',
  toast: '0 6px 20px rgba(17, 17, 17, 0.25)',
} as const;
