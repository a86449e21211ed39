import { router, useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { PlaceListScreen } from "@/features/placeList/PlaceListScreen";
import { getCountryName } from "@/lib/countries";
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
    <PlaceListScreen
      title={getCountryName(countryCode)}
      onBack={returnToStats}
      filter={filter}
      header={<CountryPlacesHeader countryCode={countryCode} />}
      emptyState={emptyState}
    />
  );
}

function returnToStats(): void {
  router.dismissTo("/stats");
}
