import SearchX from "lucide-react-native/icons/search-x";
import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { useAnnouncement } from "@/components/useAnnouncement";
import { PlaceList } from "@/features/placeList/PlaceList";
import { translate } from "@/locales/translate";

type SearchResultsProps = { searchTerms: readonly string[] };

export const SearchResults = memo(function SearchResults({ searchTerms }: SearchResultsProps) {
  const filter = useMemo(() => ({ searchTerms }), [searchTerms]);
  return <PlaceList filter={filter} emptyState={<NoResults />} />;
});

function NoResults(): ReactElement {
  const title = translate("lists.search.noResultsTitle");
  useAnnouncement(title);
  return (
    <View testID="no-search-results">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={title}
        message={translate("lists.search.noResultsMessage")}
      />
    </View>
  );
}
