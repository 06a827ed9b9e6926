import Svg, { Circle, Path, Rect } from "react-native-svg";

import { brandPalette } from "@/constants";

export function AppLogo({ size = 84 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={brandPalette.blue} />
      <Path
        d="M25.4 71.2A30 30 0 1 1 74.6 71.2"
        fill="none"
        stroke={brandPalette.white}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M50 55L63 38" stroke={brandPalette.orange} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={50} cy={55} r={7} fill={brandPalette.white} />
    </Svg>
  );
}
