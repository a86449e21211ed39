import type { ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { LOGO_SVG } from "./logoArtwork";

export function AppLogo({ size = 96 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
