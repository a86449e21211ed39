import MapIcon from "lucide-react-native/icons/map";
import { useMemo, type ReactElement } from "react";

import { FloatingPill } from "@/components/FloatingPill";
import type { Pin } from "@/db/records";
import { MapPreview } from "@/features/map/MapPreview";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";

import { samplePins } from "./samplePins";

type PlaceListMapProps = { pins: readonly Pin[]; onShowOnMap: () => void };

export function PlaceListMap({ pins, onShowOnMap }: PlaceListMapProps): ReactElement | null {
  const styles = useStyles();
  const previewPins = useMemo(() => samplePins(pins), [pins]);
  if (pins.length === 0) return null;

  return (
    <MapPreview pins={previewPins} hasFills style={styles.map}>
      <FloatingPill
        icon={MapIcon}
        label={translate("lists.showOnMap")}
        onPress={onShowOnMap}
        style={styles.pill}
      />
    </MapPreview>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: { height: 160, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  pill: { position: "absolute", right: 0, bottom: 0 },
}));
