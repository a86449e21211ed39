import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { useSnackbar } from "@/components/useSnackbar";
import { usePurchase } from "@/features/premium/usePurchase";
import { translate } from "@/locales/translate";
import { useTheme } from "@/theme/useTheme";

export function HelpCard(): ReactElement {
  const { colors } = useTheme();
  const { pendingOperation, restore } = usePurchase(useSnackbar().show);
  const isRestoring = pendingOperation !== null;

  return (
    <Card>
      <Row
        title={translate("paywall.restore")}
        leading={<IconTile icon={RotateCcw} />}
        trailing={
          isRestoring && (
            <ActivityIndicator aria-label={translate("common.loading")} color={colors.accent} />
          )
        }
        isDisabled={isRestoring}
        onPress={restore}
      />
      <Row
        title={translate("support.title")}
        leading={<IconTile icon={Mail} />}
        hasChevron
        onPress={() => router.navigate("/support")}
      />
      <Row
        title={translate("legal.about.rowTitle")}
        leading={<IconTile icon={Info} />}
        hasChevron
        onPress={() => router.navigate("/about")}
      />
    </Card>
  );
}
