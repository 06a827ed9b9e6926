import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, spaceScale } from "@/constants";

import { AppIcon } from "./AppIcon";
import { AppTextInput } from "./AppTextInput";
import { IconButton } from "./IconButton";
import { useThemeTokens } from "./ThemeTokensProvider";

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, placeholder, style }: SearchFieldProps) {
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.field, { backgroundColor: colors.mutedFill }, style]}>
      <AppIcon name="search" size={18} />
      <AppTextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== "" && (
        <IconButton
          icon="x-circle"
          size={18}
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.sm,
    paddingLeft: 14,
    borderRadius: cornerRadii.input,
  },
});
