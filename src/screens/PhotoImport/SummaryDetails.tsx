import CircleAlert from "lucide-react-native/icons/circle-alert";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Clock from "lucide-react-native/icons/clock";
import CopyCheck from "lucide-react-native/icons/copy-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import type { ImportResult } from "@/features/photos/import/importPhotos";
import { translate } from "@/locales/translate";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

const STOP_TONES = { storageFull: "danger", limitReached: "warning" } as const;

export function SummaryDetails({ result }: { result: ImportResult }): ReactElement {
  const { stopReason } = result;
  const hasPendingCities = useHasPendingCities(result);
  const counts = (
    [
      { key: "alreadyAdded", icon: CopyCheck, count: result.alreadyAddedCount },
      { key: "noLocation", icon: MapPinOff, count: result.noLocationCount },
      { key: "failed", icon: CircleAlert, count: result.failedAssets.length },
      { key: "remaining", icon: CirclePause, count: result.remainingAssets.length },
    ] as const
  ).filter(({ count }) => count > 0);

  return (
    <>
      {stopReason && stopReason !== "cancelled" && (
        <Banner
          tone={STOP_TONES[stopReason]}
          title={translate(`photos.summary.${stopReason}.title`)}
          message={translate(`photos.summary.${stopReason}.message`)}
        />
      )}
      {counts.length > 0 && (
        <Card>
          {counts.map(({ key, icon, count }) => (
            <Row
              key={key}
              leading={<IconTile icon={icon} tone={key === "failed" ? "danger" : "neutral"} />}
              title={translate(`photos.summary.${key}`, { count })}
              subtitle={key === "failed" ? translate("photos.summary.failedHint") : undefined}
            />
          ))}
        </Card>
      )}
      {hasPendingCities && (
        <Banner icon={Clock} message={translate("photos.summary.citiesPending")} />
      )}
    </>
  );
}

function useHasPendingCities({ places }: ImportResult): boolean {
  const query = useMemo<JournalQuery<boolean>>(
    () => ({
      read: (journal) =>
        journal.places
          .findByIds(places.map(({ id }) => id))
          .some(({ geocodeState }) => geocodeState === "pending"),
      isAffectedBy: (change) => change.places.length > 0,
    }),
    [places],
  );
  return useJournalQuery(query);
}
