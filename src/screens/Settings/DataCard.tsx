import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Images from "lucide-react-native/icons/images";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { SwitchRow } from "@/components/SwitchRow";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { useUpdateSettings } from "@/features/settings/useUpdateSettings";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";

const PREMIUM_FEATURES = [
  { feature: "export", icon: Share },
  { feature: "backup", icon: Archive },
] as const;

export function DataCard(): ReactElement {
  const gate = usePremiumGate();
  const updateSettings = useUpdateSettings();
  const isPremium = useSetting("premiumActive");
  const shouldKeepOriginals = useSetting("shouldKeepOriginalsInLibrary");

  async function openFeature(feature: "export" | "backup"): Promise<void> {
    if (await gate.ensurePremium(feature)) router.navigate(`/${feature}`);
  }

  return (
    <Card>
      <SwitchRow
        title={translate("settings.keepOriginals")}
        subtitle={translate(
          shouldKeepOriginals ? "settings.keepOriginalsOn" : "settings.keepOriginalsOff",
        )}
        leading={<IconTile icon={Images} />}
        value={shouldKeepOriginals}
        onChange={(value) => updateSettings({ shouldKeepOriginalsInLibrary: value })}
      />
      {PREMIUM_FEATURES.map(({ feature, icon }) => (
        <Row
          key={feature}
          title={translate(`settings.${feature}`)}
          leading={<IconTile icon={icon} />}
          badge={!isPremium && <Badge icon={Lock} label={translate("settings.plan.premium")} />}
          hasChevron={isPremium}
          onPress={() => openFeature(feature)}
        />
      ))}
    </Card>
  );
}
