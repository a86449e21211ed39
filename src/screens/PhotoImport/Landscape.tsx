import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

const LANDSCAPES = {
  coast: {
    sky: "#F8D9A4",
    sun: { cx: 62, cy: 52, r: 15, fill: "#E8902C" },
    layers: [
      { fill: "#3E97A3", d: "M0 58H100V100H0Z" },
      { fill: "#0E6470", d: "M0 34Q16 32 26 50T52 76Q70 84 100 82V100H0Z" },
    ],
  },
  mountains: {
    sky: "#CFE2E8",
    sun: { cx: 24, cy: 22, r: 8, fill: "#FFFFFF" },
    layers: [
      { fill: "#8FA9CF", d: "M0 66L26 38L44 56L68 28L100 62V100H0Z" },
      { fill: "#2470CC", d: "M0 78L18 62L48 84L74 64L100 80V100H0Z" },
    ],
  },
  hills: {
    sky: "#F3E3EE",
    sun: { cx: 74, cy: 28, r: 10, fill: "#F4B860" },
    layers: [
      { fill: "#8CC29B", d: "M0 58Q28 40 56 58T100 54V100H0Z" },
      { fill: "#2C8A57", d: "M0 82Q46 88 66 72T100 70V100H0Z" },
    ],
  },
};

/** An illustration that represents a photo before the library may be read. */
export function Landscape({ name }: { name: keyof typeof LANDSCAPES }): ReactElement {
  const { sky, sun, layers } = LANDSCAPES[name];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={sky} />
      <Circle {...sun} />
      {layers.map((layer) => (
        <Path key={layer.fill} {...layer} />
      ))}
    </Svg>
  );
}
