import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useUpdateSettings } from "@/features/settings/useUpdateSettings";
import { SyncStatusRow } from "@/features/sync/SyncStatusRow";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";

import { DataCard } from "./DataCard";
import { HelpCard } from "./HelpCard";
import { MapCard } from "./MapCard";
import { PlanCard } from "./PlanCard";

const APPEARANCE_OPTIONS = (["system", "light", "dark"] as const).map((value) => ({
  value,
  label: translate(`settings.appearances.${value}`),
}));

export function SettingsScreen(): ReactElement {
  const appearance = useSetting("appearance");
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={translate("settings.title")} hasLargeTitle>
      <PlanCard />
      <SectionHeader title={translate("settings.map")} />
      <MapCard />
      <SectionHeader title={translate("sync.title")} />
      <Card>
        <SyncStatusRow />
      </Card>
      <SectionHeader title={translate("settings.data")} />
      <DataCard />
      <SectionHeader title={translate("settings.appearance")} />
      <SegmentedControl
        label={translate("settings.appearance")}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <SectionHeader title={translate("settings.help")} />
      <HelpCard />
    </Screen>
  );
}
