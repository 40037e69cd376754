export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  inset: 14,
  lg: 16,
  page: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { thumbnail: 12, field: 14, card: 16, sheet: 24, capsule: 999 } as const;

export const sizes = { border: 1, touchTarget: 48, field: 52, button: 56, maxContentWidth: 640 } as const;

/** Centres a column with the page margins and caps its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.page,
} as const;
