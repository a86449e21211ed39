import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useCreateList } from "@/features/lists/useCreateList";
import { parseSearchTerms } from "@/features/search/parseSearchTerms";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { ListsOverview } from "./ListsOverview";
import { SearchResults } from "./SearchResults";
import { SortableLists } from "./SortableLists";

export function ListsScreen(): ReactElement {
  const createList = useCreateList();
  const [isEditing, setIsEditing] = useState(false);
  const [searchText, setSearchText] = useState("");
  // The field shows a keystroke before the results for it are read.
  const deferredSearchText = useDeferredValue(searchText);
  const searchTerms = useMemo(() => parseSearchTerms(deferredSearchText), [deferredSearchText]);
  const isSearching = searchText !== "" && searchTerms.length > 0;

  const actions = (
    <>
      <Button
        variant="text"
        label={translate(isEditing ? "common.done" : "lists.edit")}
        onPress={() => setIsEditing(!isEditing)}
      />
      <IconButton
        variant="accent"
        icon={Plus}
        label={translate("lists.newList")}
        onPress={createList}
      />
    </>
  );

  return (
    <Screen title={translate("lists.title")} hasLargeTitle isScrollable={false} actions={actions}>
      {isEditing ? (
        <SortableLists />
      ) : (
        <>
          <SearchField
            placeholder={translate("lists.search.placeholder")}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.searchField}
          />
          {isSearching ? <SearchResults searchTerms={searchTerms} /> : <ListsOverview />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.screen, marginBottom: SPACING.xs },
});
