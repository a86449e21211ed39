import { router } from "expo-router";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import type { Database } from "@/db/Database";
import { findPlaceSummaries } from "@/db/findPlaceSummaries";
import { readJournalStats } from "@/db/readJournalStats";
import { PlaceRow } from "@/features/placeList/PlaceRow";
import { translate } from "@/locales/translate";
import { usePlacesQuery } from "@/state/usePlacesQuery";

import { CountryBars } from "./CountryBars";
import { TotalsCard } from "./TotalsCard";

const RECENT_VISIT_COUNT = 10;

function readScreenData(database: Database) {
  return {
    stats: readJournalStats(database),
    recentVisits: findPlaceSummaries(database, {}, { limit: RECENT_VISIT_COUNT }),
  };
}

export function StatsScreen(): ReactElement {
  const [{ stats, recentVisits }] = usePlacesQuery(readScreenData);

  return (
    <Screen title={translate("stats.title")} hasLargeTitle>
      <TotalsCard stats={stats} />
      {stats.placeCount === 0 ? (
        <EmptyState
          title={translate("stats.empty.title")}
          message={translate("stats.empty.message")}
          action={{ label: translate("stats.empty.action"), onPress: () => router.navigate("/") }}
        />
      ) : (
        <>
          <CountryBars countries={stats.countries} />
          <SectionHeader title={translate("stats.recentVisits")} />
          <Card>
            {recentVisits.map((place) => (
              <PlaceRow key={place.id} place={place} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
