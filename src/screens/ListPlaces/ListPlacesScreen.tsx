import { router, useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo, useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import type { List } from "@/db/records";
import { ALL_PLACES_ID } from "@/features/lists/allPlacesId";
import { ListMenu } from "@/features/lists/ListMenu";
import { ListNotFound } from "@/features/lists/ListNotFound";
import { PlaceListScreen } from "@/features/placeList/PlaceListScreen";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";

import { ListPlacesHeader } from "./ListPlacesHeader";

export function ListPlacesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useLists().listsById.get(id);
  if (list || id === ALL_PLACES_ID) return <ListPlaces key={id} list={list} />;

  return (
    <Screen hasTabBar onBack={returnToLists}>
      <ListNotFound
        action={{ label: translate("lists.notFound.action"), onPress: returnToLists }}
      />
    </Screen>
  );
}

/** Shows the places of `list`, or every place without it. */
function ListPlaces({ list }: { list?: List }): ReactElement {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = list?.name ?? translate("lists.allPlaces");
  const listId = list?.id;
  const filter = useMemo(() => ({ listId }), [listId]);

  const menuButton = list && (
    <IconButton
      icon={Ellipsis}
      label={translate("lists.menu.label", { name: list.name })}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  const emptyState = (
    <EmptyState
      icon={MapPin}
      title={translate("lists.empty.title")}
      message={translate(list ? "lists.empty.listMessage" : "lists.empty.journalMessage")}
      action={{ label: translate("lists.goToMap"), onPress: () => router.navigate("/") }}
    />
  );

  return (
    <>
      <PlaceListScreen
        title={title}
        onBack={returnToLists}
        actions={menuButton}
        filter={filter}
        header={<ListPlacesHeader list={list} title={title} />}
        emptyState={emptyState}
      />
      {list && (
        <ListMenu
          list={list}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          onDeleted={returnToLists}
        />
      )}
    </>
  );
}

function returnToLists(): void {
  router.dismissTo("/lists");
}
