import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/IconButton";
import { SnackbarHost } from "@/components/SnackbarHost";
import { useMapStyle } from "@/features/map/useMapStyle";
import { usePins } from "@/features/map/usePins";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";
import { createStyles } from "@/theme/createStyles";

import { EmptyHint } from "./EmptyHint";
import { GlobeView } from "./GlobeView";
import { MainMap } from "./MainMap";
import { TopBar } from "./TopBar";

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { stores } = useRuntime();
  const isFocused = useIsFocused();
  const isMapDark = useMapStyle().isDark;
  const isFlat = useStore(stores.map, ({ mode }) => mode === "flat");
  const hasDraftPin = useStore(stores.draft, ({ draft }) => draft?.placeId === null);
  const listId = useStore(stores.filter, (filter) => filter.listId);
  const pins = usePins(listId);

  return (
    <View style={styles.screen}>
      {/* The satellite style is dark in the light theme too. */}
      {isFocused && isFlat && isMapDark && <StatusBar style="light" />}
      {/* It stays mounted under the globe, and so keeps its camera and its loaded tiles. */}
      <MainMap pins={pins} isHidden={!isFlat} />
      {!isFlat && <GlobeView pins={pins} listId={listId} />}
      {!hasDraftPin && (
        <>
          <TopBar />
          <View style={styles.footer}>
            {isFlat && pins.length === 0 && <EmptyHint listId={listId} />}
            <View style={styles.actions}>
              <SnackbarHost style={styles.snackbar} />
              <IconButton
                variant="fab"
                icon={ImagePlus}
                label={translate("map.importPhotos")}
                onPress={() => router.navigate("/import")}
              />
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.mapWater },
  footer: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.lg,
    pointerEvents: "box-none",
  },
  actions: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  snackbar: { flex: 1 },
}));
