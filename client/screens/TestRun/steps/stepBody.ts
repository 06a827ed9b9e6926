import type { ReactNode } from "react";

import type { StepResponseEditor } from "../useStepResponse";

export interface StepCommands {
  openMenu(): void;
  openNote(): void;
  markNotApplicable(): void;
  describeDeficiency(): void;
  removeDeficiency(): void;
  takePhoto(): void;
}

/** The props of the component that draws one input type inside a StepCard. */
export interface StepBodyProps {
  editor: StepResponseEditor;
  commands: StepCommands;
  isNoteVisible: boolean;
  /** The note, photos and deficiency, which each body draws below its input. */
  children: ReactNode;
}
