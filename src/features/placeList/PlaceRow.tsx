import { router } from "expo-router";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { Row } from "@/components/Row";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import type { PlaceSummary } from "@/db/findPlaceSummaries";
import { findNotesExcerpt } from "@/features/search/findNotesExcerpt";
import { formatLongDate, toCalendarDate } from "@/lib/calendarDate";
import { formatDegrees } from "@/lib/coordinates";
import { getCountryName } from "@/lib/countries";
import { useRuntime } from "@/state/useRuntime";

import { formatVisitDate } from "./formatVisitDate";
import { PlaceThumbnail } from "./PlaceThumbnail";

type PlaceRowProps = {
  place: PlaceSummary;
  /** The year that the date leaves out. The default is the current year. */
  impliedYear?: string;
  /** When only the notes match one of these, the row quotes them instead of the location. */
  searchTerms?: readonly string[];
};

export function PlaceRow({ place, impliedYear, searchTerms }: PlaceRowProps): ReactElement {
  const today = toCalendarDate(useRuntime().services.clock.now());
  const isNarrow = useIsNarrowLayout();
  const date = formatVisitDate(place.visitedAt, today, impliedYear);
  const location = formatLocation(place);
  const excerpt =
    searchTerms && findNotesExcerpt(place.notes, `${place.title} ${location}`, searchTerms);
  const subtitle = excerpt ?? location;

  function openPlace(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: "/place/[id]", params: { id: place.id } });
  }

  return (
    <Row
      title={place.title}
      subtitle={isNarrow ? `${date} · ${subtitle}` : subtitle}
      value={isNarrow ? undefined : date}
      aria-label={[place.title, subtitle, formatLongDate(place.visitedAt)].join(", ")}
      emphasis="strong"
      numberOfLines={isNarrow ? 2 : 1}
      leading={<PlaceThumbnail place={place} />}
      onPress={openPlace}
    />
  );
}

/** Falls back to coordinates at sea and while the address lookup is pending. */
function formatLocation({ city, countryCode, latitude, longitude }: PlaceSummary): string {
  const names = new Set([city, countryCode && getCountryName(countryCode)].filter(Boolean));
  return (names.size > 0 ? [...names] : [latitude, longitude].map(formatDegrees)).join(", ");
}
