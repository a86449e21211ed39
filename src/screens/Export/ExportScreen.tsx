import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Footnote } from "@/features/documents/Footnote";
import { JournalSummaryCard } from "@/features/documents/JournalSummaryCard";
import { ShareStatus } from "@/features/documents/ShareStatus";
import { useDocumentShare } from "@/features/documents/useDocumentShare";
import { createExportSource, type ExportExtension } from "@/features/export/createExportSource";
import { usePins } from "@/features/map/usePins";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";

import { FormatPicker } from "./FormatPicker";

export function ExportScreen(): ReactElement {
  const gate = usePremiumGate();
  const pins = usePins(null);
  const { lists } = useLists();
  const [extension, setExtension] = useState<ExportExtension>("csv");
  const documentShare = useDocumentShare(createExportSource(extension));
  const { state } = documentShare;
  const header = { title: translate("dataExport.title"), onBack: router.back };

  async function startExport(): Promise<void> {
    if (await gate.ensurePremium("export", { opensSystemSheet: true })) await documentShare.start();
  }

  if (state) {
    return (
      <Screen {...header}>
        <ShareStatus {...documentShare} state={state} start={startExport} textKey="dataExport" />
      </Screen>
    );
  }

  if (pins.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={Share}
          title={translate("dataExport.empty.title")}
          message={translate("dataExport.empty.message")}
          action={{
            label: translate("dataExport.empty.action"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      </Screen>
    );
  }

  const format = translate(`dataExport.formats.${extension}.name`);
  return (
    <Screen
      {...header}
      footer={
        <Button
          icon={Share}
          label={translate("dataExport.action", { format })}
          onPress={startExport}
        />
      }
    >
      <JournalSummaryCard pins={pins} listCount={lists.length} />
      <SectionHeader title={translate("dataExport.format")} />
      <FormatPicker value={extension} onChange={setExtension} />
      <Footnote>{translate("dataExport.footnote")}</Footnote>
    </Screen>
  );
}
