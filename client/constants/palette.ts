export type Tone = "neutral" | "info" | "success" | "progress" | "warning" | "danger";

/** Colours that are the same in light and dark. */
export const brandPalette = {
  blue: "#0078D4",
  orange: "#FF9933",
  navy: "#0A1628",
  navyLight: "#0D2F52",
  white: "#FFFFFF",
  black: "#000000",
  textSelection: "rgba(0, 120, 212, 0.35)",
} as const;

const lightColors = {
  page: "#F7F8FA",
  card: "#FFFFFF",
  mutedFill: "#EEF2F6",
  divider: "#E2E8F0",
  inputBorder: "#CBD5E1",
  controlOutline: "#8494A9",
  scrim: "rgba(10, 22, 40, 0.55)",
  cardShadow: "0px 2px 8px rgba(15, 23, 42, 0.06)",

  text: "#0F172A",
  textMuted: "#475569",
  placeholder: "#64748B",

  primary: "#0078D4",
  dangerFill: "#B91C1C",
  badgeFill: "#B45309",
  onPrimary: "#FFFFFF",
  toleranceBand: "#7FE0C0",

  // Each Tone has a text colour and a tint, which meet WCAG AA together.
  neutral: "#475569",
  neutralTint: "#EEF2F6",
  info: "#005A9E",
  infoTint: "#E3F1FC",
  success: "#047857",
  successTint: "#DFF7EE",
  progress: "#0F766E",
  progressTint: "#DDF5F4",
  warning: "#9A4A05",
  warningTint: "#FFF0DF",
  danger: "#B91C1C",
  dangerTint: "#FEE9E7",
};

export type ThemeColors = typeof lightColors;
export type ColorName = Exclude<keyof ThemeColors, "cardShadow">;

const darkColors: ThemeColors = {
  ...lightColors,
  page: "#0F172A",
  card: "#1E293B",
  mutedFill: "#2B394E",
  divider: "#334155",
  inputBorder: "#46566C",
  scrim: "rgba(0, 0, 0, 0.65)",
  cardShadow: "0px 2px 8px rgba(0, 0, 0, 0.2)",

  text: "#F8FAFC",
  textMuted: "#A8B6C8",
  placeholder: "#A0AEC1",

  toleranceBand: "#24907A",

  neutral: "#A8B6C8",
  neutralTint: "#2B394E",
  info: "#6CB8FF",
  infoTint: "#14365A",
  success: "#4EEAB5",
  successTint: "#12403C",
  progress: "#5EE0DC",
  progressTint: "#143F48",
  warning: "#FFB84D",
  warningTint: "#46351F",
  danger: "#FF9A93",
  dangerTint: "#4A2530",
};

/** For content drawn on the navy gradient, in either appearance. */
const navyColors: ThemeColors = {
  ...darkColors,
  card: "rgba(255, 255, 255, 0.12)",
  mutedFill: "rgba(255, 255, 255, 0.12)",
  neutralTint: "rgba(255, 255, 255, 0.12)",
  textMuted: "#C3D0E0",
  placeholder: "#C3D0E0",
  neutral: "#C3D0E0",
  info: "#8CC8FF",
};

export const palette = { light: lightColors, dark: darkColors, navy: navyColors };
