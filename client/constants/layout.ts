export const spaceScale = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const cornerRadii = {
  small: 8,
  tile: 12,
  input: 14,
  button: 16,
  card: 18,
  sheet: 24,
  pill: 999,
} as const;

export const controlSizes = {
  touchTarget: 48,
  input: 52,
  button: 52,
  pill: 38,
  keyboardBar: 48,
  maxContentWidth: 720,
  maxSheetWidth: 560,
} as const;

/** Centres a full-width block and limits its width on tablets. */
export const contentColumn = {
  width: "100%",
  maxWidth: controlSizes.maxContentWidth,
  alignSelf: "center",
} as const;

export const DISABLED_OPACITY = 0.45;
