import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

const LANDSCAPE_PHONE_MAX_HEIGHT = 500;

/** The height above the keyboard that each section needs to leave a few rows in view. */
const MIN_HEIGHTS = { tabs: 620, totals: 470, title: 340 };

interface VisibleSections {
  showsTitle: boolean;
  showsTabs: boolean;
  showsTotals: boolean;
}

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LANDSCAPE_PHONE_MAX_HEIGHT;
}

/** While a cell is edited, sections are hidden so that the cell stays in the viewport. */
export function useVisibleSections(isEditing: boolean): VisibleSections {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const availableHeight = isEditing ? height - keyboardHeight : Infinity;
  return {
    showsTitle: availableHeight >= MIN_HEIGHTS.title,
    showsTabs: availableHeight >= MIN_HEIGHTS.tabs,
    showsTotals: availableHeight >= MIN_HEIGHTS.totals,
  };
}
