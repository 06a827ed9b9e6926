import { StyleSheet } from "react-native";

import { SearchField } from "@/components";
import { spaceScale } from "@/constants";

interface MemberSearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** The searchText of a MemberList, for a DetailHeader. */
export function MemberSearchField(fieldProps: MemberSearchFieldProps) {
  return <SearchField {...fieldProps} placeholder="Search name or e-mail" style={styles.field} />;
}

const styles = StyleSheet.create({ field: { marginHorizontal: spaceScale.lg } });
