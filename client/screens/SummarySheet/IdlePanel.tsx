import { AppButton } from "@/components";

import { panelButtonStyle, SheetPanel } from "./SheetPanel";

interface IdlePanelProps {
  isReadOnly: boolean;
  /** Each is undefined when the tab has nothing to balance, or to fill. */
  onBalance?(): void;
  onFill?(): void;
}

const EDITABLE_TEXT = {
  title: "Tap a cell to enter a reading",
  detail: "Hold and drag to select a range",
};
const READ_ONLY_TEXT = {
  title: "Read-only",
  detail: "Readings are locked once a project is submitted.",
};

export function IdlePanel({ isReadOnly, onBalance, onFill }: IdlePanelProps) {
  return (
    <SheetPanel {...(isReadOnly ? READ_ONLY_TEXT : EDITABLE_TEXT)}>
      {onBalance && (
        <AppButton
          variant="tinted"
          icon="sliders"
          label="Balance"
          onPress={onBalance}
          style={panelButtonStyle}
        />
      )}
      {onFill && (
        <AppButton
          variant="tinted"
          icon="arrow-down"
          label="Fill column"
          onPress={onFill}
          style={panelButtonStyle}
        />
      )}
    </SheetPanel>
  );
}
