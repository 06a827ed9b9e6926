import { StyleSheet } from "react-native";

import { controlSizes, spaceScale } from "@/constants";

import { AppButton, type AppButtonProps } from "./AppButton";

type HeaderTextButtonProps = Pick<AppButtonProps, "label" | "onPress" | "isLoading" | "disabled">;

/** An action of a DetailHeader, whose label ends at the page margin. */
export function HeaderTextButton(buttonProps: HeaderTextButtonProps) {
  return <AppButton {...buttonProps} variant="link" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { minHeight: controlSizes.touchTarget, paddingRight: spaceScale.md },
});
