import type { TextStyle } from "react-native";

import { fontFamilies } from "./fonts";

export const textStyles = {
  reading: { fontFamily: fontFamilies.extrabold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  figure: { fontFamily: fontFamilies.extrabold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.extrabold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  chip: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Omits lineHeight, which misaligns the text of a single-line TextInput on iOS. */
export const inputTextStyle = { fontFamily: fontFamilies.semibold, fontSize: 16 } as const;

export const MAX_FONT_SCALE = 1.6;
