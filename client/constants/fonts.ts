import Feather from "@expo/vector-icons/Feather";

export const fontFamilies = {
  regular: "Nunito-Regular",
  semibold: "Nunito-SemiBold",
  bold: "Nunito-Bold",
  extrabold: "Nunito-ExtraBold",
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** The argument of expo-font's useFonts. Each weight is its own family, so no style sets fontWeight. */
export const fontAssets = {
  ...Feather.font,
  [fontFamilies.regular]: require("../../assets/fonts/Nunito-Regular.ttf"),
  [fontFamilies.semibold]: require("../../assets/fonts/Nunito-SemiBold.ttf"),
  [fontFamilies.bold]: require("../../assets/fonts/Nunito-Bold.ttf"),
  [fontFamilies.extrabold]: require("../../assets/fonts/Nunito-ExtraBold.ttf"),
};
