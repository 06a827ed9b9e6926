import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spaceScale } from "@/constants";
import type { NodeKind } from "@/domain/entities";

import type { NodeFormControl } from "./TemplateFields";
import { FormTextField } from "../forms/FormTextField";

const EXAMPLES: Record<NodeKind, { name: string; tag: string; lastTag: string }> = {
  system: { name: "Supply air", tag: "AHU-1", lastTag: "AHU-4" },
  equipment: { name: "VAV box", tag: "VAV-1-01", lastTag: "VAV-1-40" },
  point: { name: "Supply diffuser", tag: "SD-1", lastTag: "SD-5" },
};

interface LabelFieldsProps {
  control: NodeFormControl;
  hasRange: boolean;
}

export function LabelFields({ control, hasRange }: LabelFieldsProps) {
  const example = EXAMPLES[useWatch({ control, name: "kind" })];
  const tagProps = { control, autoCapitalize: "characters", autoCorrect: false } as const;

  return (
    <>
      <FormTextField control={control} name="name" label="Name" placeholder={example.name} />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField {...tagProps} name="tag" label="Tag" placeholder={example.tag} />
        </View>
        {hasRange && (
          <View style={styles.column}>
            <FormTextField
              {...tagProps}
              name="lastTag"
              label="Last tag, for a range"
              placeholder={example.lastTag}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spaceScale.md },
  column: { flex: 1 },
});
