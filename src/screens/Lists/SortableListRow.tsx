import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Card } from "@/components/Card";
import { ColorDot } from "@/components/ColorDot";
import { IconButton } from "@/components/IconButton";
import { MaxFontScaleContext } from "@/components/Text";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import type { List } from "@/db/records";
import { ListMenu } from "@/features/lists/ListMenu";
import { ListTile } from "@/features/lists/ListTile";
import { translate } from "@/locales/translate";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { ListRow } from "./ListRow";

type SortableListRowProps = {
  list: List;
  placeCount?: number;
  index: number;
  listCount: number;
  /** Returns whether the new order was saved. */
  onMove: (list: List, index: number) => boolean;
};

/** A row with a drag handle, and a menu that moves it without dragging. */
export function SortableListRow({
  list,
  placeCount,
  index,
  listCount,
  onMove,
}: SortableListRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function moveToIndex(targetIndex: number): void {
    if (!onMove(list, targetIndex)) return;
    AccessibilityInfo.announceForAccessibility(
      translate("lists.reorder.position", {
        name: list.name,
        position: targetIndex + 1,
        total: listCount,
      }),
    );
  }

  const moveActions = [
    { label: translate("lists.reorder.moveUp"), icon: ArrowUp, targetIndex: index - 1 },
    { label: translate("lists.reorder.moveDown"), icon: ArrowDown, targetIndex: index + 1 },
  ]
    .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < listCount)
    .map(({ label, icon, targetIndex }) => ({
      label,
      icon,
      onPress: () => moveToIndex(targetIndex),
    }));

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon={Ellipsis}
        label={translate("lists.menu.label", { name: list.name })}
        onPress={() => setIsMenuVisible(true)}
      />
      <Sortable.Handle>
        <View aria-hidden testID={`drag-handle-${list.name}`} style={styles.handle}>
          <GripVertical size={22} color={colors.textMuted} />
        </View>
      </Sortable.Handle>
    </View>
  );

  return (
    <>
      <Card>
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          <ListRow
            list={list}
            placeCount={placeCount}
            leading={isNarrow ? <ColorDot color={list.color} /> : <ListTile list={list} />}
            trailing={controls}
            numberOfLines={1}
            style={styles.row}
          />
        </MaxFontScaleContext>
      </Card>
      <ListMenu
        list={list}
        isVisible={isMenuVisible}
        extraActions={moveActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, paddingRight: SPACING.xs },
  controls: { flexDirection: "row", alignItems: "center" },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
