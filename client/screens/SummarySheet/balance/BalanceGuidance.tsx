import { StyleSheet } from "react-native";

import { InlineNotice } from "@/components";
import { spaceScale } from "@/constants";
import type { BalancedOutlet } from "@/domain/balancing";
import { formatPercent } from "@/domain/numberFormat";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

interface BalanceGuidanceProps {
  outlets: readonly BalancedOutlet[];
  rowsByNodeId: ReadonlyMap<string, SheetRow>;
}

/** Names the next step of proportional balancing. */
export function BalanceGuidance({ outlets, rowsByNodeId }: BalanceGuidanceProps) {
  const locale = useNumberLocale();
  const key = outlets.find((outlet) => outlet.isKey);
  const readCount = outlets.filter((outlet) => outlet.reading !== null).length;

  if (!key || readCount < outlets.length) {
    const needsDesign = readCount > 0 && outlets.every((outlet) => !outlet.designValue);
    return (
      <InlineNotice
        icon="wind"
        title={`${readCount} of ${outlets.length} outlets read`}
        message={
          needsDesign
            ? "Targets appear once an author enters the design values."
            : "Read every outlet before adjusting. The lowest becomes the key outlet."
        }
        style={styles.notice}
      />
    );
  }
  const label = rowsByNodeId.get(key.nodeId)?.label;
  return (
    <InlineNotice
      icon="key"
      title={`Key outlet: ${label} at ${formatPercent(key.percentOfDesign ?? 0, locale)}`}
      message="Leave it open. Throttle the others to their targets, then read it again."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spaceScale.md } });
