import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import { MAP_STYLES, type MapStyleName } from "@/features/map/mapStyles";
import { useMapStyleName } from "@/features/map/useMapStyle";
import { WorldMap } from "@/features/map/WorldMap";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { useUpdateSettings } from "@/features/settings/useUpdateSettings";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { MAP_STYLE_NAMES } from "@/state/settingsSchema";
import { useSetting } from "@/state/useSetting";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

const PREVIEW_BOUNDS = { west: 2, south: 35, east: 22, north: 48 };

export function MapStylePicker(): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const gate = usePremiumGate();
  const updateSettings = useUpdateSettings();
  const selectedStyle = useMapStyleName();
  const isPremium = useSetting("premiumActive");

  async function selectStyle(mapStyle: MapStyleName): Promise<void> {
    if (MAP_STYLES[mapStyle].isPremium && !(await gate.ensurePremium("mapStyle"))) return;
    playSelectionHaptic();
    updateSettings({ mapStyle });
  }

  return (
    <View role="radiogroup" aria-label={translate("settings.mapStyle")} style={styles.group}>
      {MAP_STYLE_NAMES.map((mapStyle) => {
        const name = translate(`settings.mapStyles.${mapStyle}`);
        const isSelected = mapStyle === selectedStyle;
        const isLocked = MAP_STYLES[mapStyle].isPremium && !isPremium;
        const { water, land, border } = MAP_STYLES[mapStyle][isDark ? "dark" : "light"].colors;
        return (
          <Pressable
            key={mapStyle}
            role="radio"
            aria-label={isLocked ? translate("settings.lockedMapStyle", { name }) : name}
            aria-checked={isSelected}
            onPress={() => selectStyle(mapStyle)}
            style={[styles.option, isNarrow && styles.narrowOption]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <WorldMap
                bounds={PREVIEW_BOUNDS}
                waterColor={water}
                landColor={land}
                borderColor={border}
                style={styles.preview}
              />
              {isLocked && (
                <View style={styles.lock}>
                  <Lock size={11} strokeWidth={2.5} color={colors.text} />
                </View>
              )}
            </View>
            <Text
              variant="micro"
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "accent" : "textMuted"}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm, paddingHorizontal: 10 },
  option: { minWidth: "19.9%", gap: 2 },
  narrowOption: { minWidth: "33.2%" },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radii.card },
  preview: { height: 50, borderRadius: radii.small },
  selectedRing: { borderColor: colors.accent },
  lock: {
    position: "absolute",
    top: 5,
    right: 5,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
