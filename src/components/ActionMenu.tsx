import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";

import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Text } from "./Text";

export type MenuAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
};

type ActionMenuProps = {
  isVisible: boolean;
  /** Names what the actions apply to. */
  title: string;
  actions: readonly MenuAction[];
  /** Called on cancel, and before a chosen action's `onPress`. */
  onClose: () => void;
};

export function ActionMenu({
  isVisible,
  title,
  actions,
  onClose,
}: ActionMenuProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;

  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Overlay label={title} placement="flex-end" onDismiss={onClose}>
      <View testID="action-menu" style={styles.menu}>
        <ScrollView alwaysBounceVertical={false}>
          <Text
            role="heading"
            variant="label"
            color="textMuted"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {actions.map((action) => (
            <Row
              key={action.label}
              title={action.label}
              emphasis="strong"
              titleColor={action.isDestructive ? "danger" : "text"}
              leading={
                <IconTile
                  icon={action.icon}
                  size={36}
                  tone={action.isDestructive ? "danger" : "neutral"}
                />
              }
              onPress={() => runAction(action)}
              style={styles.row}
            />
          ))}
          <Button
            variant="secondary"
            label={translate("common.cancel")}
            onPress={onClose}
            style={styles.cancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  menu: {
    width: "100%",
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  title: { marginHorizontal: spacing.xl, marginTop: spacing.xl, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  cancel: { margin: spacing.xl, marginTop: spacing.md },
}));
