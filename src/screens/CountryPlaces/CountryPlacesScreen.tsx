import { router, useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { PlaceList } from "@/features/placeList/PlaceList";
import { translate } from "@/locales/translate";

import { CountryPlacesHeader } from "./CountryPlacesHeader";

export function CountryPlacesScreen(): ReactElement {
  const countryCode = useLocalSearchParams<{ countryCode: string }>().countryCode.toUpperCase();
  const filter = useMemo(() => ({ countryCode }), [countryCode]);

  const emptyState = (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={translate("stats.country.emptyTitle")}
      message={translate("stats.country.emptyMessage")}
      action={{ label: translate("stats.country.emptyAction"), onPress: returnToStats }}
    />
  );

  return (
    <Screen hasTabBar isScrollable={false} onBack={returnToStats}>
      <PlaceList
        filter={filter}
        header={<CountryPlacesHeader countryCode={countryCode} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

function returnToStats(): void {
  router.dismissTo("/stats");
}
