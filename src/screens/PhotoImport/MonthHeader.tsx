import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useSnackbar } from "@/components/useSnackbar";
import type { PhotoSelection } from "@/features/photos/import/createPhotoSelection";
import type { AssetMonth } from "@/features/photos/import/groupAssetsByMonth";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";

interface MonthHeaderProps {
  month: AssetMonth;
  isComplete: boolean;
  selection: PhotoSelection;
}

export function MonthHeader({ month, isComplete, selection }: MonthHeaderProps): ReactElement {
  const { startTime, assets } = month;
  const snackbar = useSnackbar();
  const isFullySelected = useStore(selection.store, () => selection.isFullySelected(assets));
  // The list recycles this component, so the state names the month that it belongs to.
  const [loadingMonth, setLoadingMonth] = useState<AssetMonth | null>(null);

  const title =
    startTime === null ? translate("photos.grid.undated") : format(startTime, "MMMM yyyy");
  const action = translate(isFullySelected ? "photos.grid.deselectAll" : "photos.grid.selectAll");

  async function toggleMonth(): Promise<void> {
    playSelectionHaptic();
    if (isFullySelected) return selection.deselect(assets);
    setLoadingMonth(month);
    await selection.select(assets);
    setLoadingMonth(null);
    if (!assets.some(selection.isSelectable)) {
      snackbar.show({ tone: "info", title: translate("photos.grid.noLocationInMonth") });
    }
  }

  return (
    <View style={styles.header}>
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      <Button
        variant="text"
        label={action}
        aria-label={translate("photos.grid.monthAction", { action, month: title })}
        isLoading={!isComplete || loadingMonth === month}
        onPress={() => void toggleMonth()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: SPACING.md,
  },
  title: { flexGrow: 1, paddingLeft: SPACING.sm },
});
