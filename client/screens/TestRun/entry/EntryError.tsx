import { StyleSheet, View } from "react-native";

import { AppButton, FieldError } from "@/components";
import { spaceScale } from "@/constants";
import type { EntryController } from "@/hooks/useFieldEntry";

/** The reason that entry is not saved, with Retry if its text is valid and the write failed. */
export function EntryError<Value>({ entry }: { entry: EntryController<Value> }) {
  if (entry.errorMessage === null) return null;
  const isTextValid = entry.value !== null || entry.text === "";
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <FieldError message={entry.errorMessage} />
      </View>
      {isTextValid && (
        <AppButton variant="link" size="compact" label="Retry" onPress={entry.retrySave} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
  message: { flex: 1 },
});
