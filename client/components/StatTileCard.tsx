import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spaceScale } from "@/constants";

import { SurfaceCard } from "./SurfaceCard";

/** A card with a row of StatTiles. */
export function StatTileCard({ children }: { children: ReactNode }) {
  return <SurfaceCard style={styles.card}>{children}</SurfaceCard>;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spaceScale.sm, padding: spaceScale.md },
});
