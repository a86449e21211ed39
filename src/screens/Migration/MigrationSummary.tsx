import ImageOff from "lucide-react-native/icons/image-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { splitAtCodePoint } from "@/features/migration/convertLegacyText";
import type { MigrationResult } from "@/features/migration/migrateLegacyStore";
import { translate } from "@/locales/translate";

const SHOWN_NAME_COUNT = 5;
const SHOWN_NAME_LENGTH = 24;

/** Lists what could not be carried over in full. */
export function MigrationSummary(result: MigrationResult): ReactElement | null {
  const { unusableNames, missingPhotoCount, shortenedNotesCount } = result;
  const notices = [
    {
      textKey: "unusable",
      icon: MapPinOff,
      count: unusableNames.length,
      message: describeNames(unusableNames),
    },
    {
      textKey: "missingPhotos",
      icon: ImageOff,
      count: missingPhotoCount,
      message: translate("migration.missingPhotos.message", { count: missingPhotoCount }),
    },
    {
      textKey: "shortenedNotes",
      icon: Scissors,
      count: shortenedNotesCount,
      message: translate("migration.shortenedNotes.message"),
    },
  ] as const;
  const shownNotices = notices.filter(({ count }) => count > 0);
  if (shownNotices.length === 0) return null;

  return (
    <Card>
      {shownNotices.map(({ textKey, icon, count, message }) => (
        <Row
          key={textKey}
          emphasis="strong"
          title={translate(`migration.${textKey}.title`, { count })}
          subtitle={message}
          leading={<IconTile icon={icon} tone="warning" />}
        />
      ))}
    </Card>
  );
}

function describeNames(allNames: readonly string[]): string {
  const names = allNames.slice(0, SHOWN_NAME_COUNT).map(abbreviateName).join(", ");
  const count = allNames.length - SHOWN_NAME_COUNT;
  return translate(`migration.unusable.${count > 0 ? "namesAndMore" : "names"}`, { names, count });
}

function abbreviateName(name: string): string {
  const [head, rest] = splitAtCodePoint(name, SHOWN_NAME_LENGTH);
  return rest ? `${head}…` : head || translate("common.untitledPlace");
}
