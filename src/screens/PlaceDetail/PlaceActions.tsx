import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ImageMinus from "lucide-react-native/icons/image-minus";
import MapIcon from "lucide-react-native/icons/map";
import Move from "lucide-react-native/icons/move";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";

import { ActionMenu, type MenuAction } from "@/components/ActionMenu";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import type { Place } from "@/db/records";
import { useShowOnMap } from "@/features/map/useShowOnMap";
import { translate } from "@/locales/translate";

import { usePlaceCommands } from "./usePlaceCommands";

type DestructiveAction = "removePhoto" | "deletePlace";

interface PlaceActionsProps {
  place: Place;
  isOverHero: boolean;
  onDeleted(): void;
}

export function PlaceActions({ place, isOverHero, onDeleted }: PlaceActionsProps): ReactElement {
  const showOnMap = useShowOnMap();
  const commands = usePlaceCommands(place);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [actionToConfirm, setActionToConfirm] = useState<DestructiveAction | null>(null);
  const variant = isOverHero ? "floating" : "muted";

  const removePhotoAction: MenuAction = {
    label: translate("placeDetail.removePhoto.action"),
    icon: ImageMinus,
    onPress: () => setActionToConfirm("removePhoto"),
  };
  const menuActions: MenuAction[] = [
    {
      label: translate("placeDetail.showOnMap"),
      icon: MapIcon,
      onPress: () => showOnMap({ coordinates: [place] }),
    },
    {
      label: translate("placeDetail.movePin"),
      icon: Move,
      onPress: () => router.navigate(`/place/${place.id}/move`),
    },
    ...(place.photoId ? [removePhotoAction] : []),
    {
      label: translate("placeDetail.deletePlace.action"),
      icon: Trash,
      isDestructive: true,
      onPress: () => setActionToConfirm("deletePlace"),
    },
  ];

  function runConfirmedAction(): void {
    setActionToConfirm(null);
    if (actionToConfirm === "removePhoto") commands.removePhoto();
    else commands.deletePlace(onDeleted);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        variant={variant}
        label={translate("placeDetail.edit")}
        onPress={() => router.navigate(`/place/${place.id}/edit`)}
      />
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={translate("common.more")}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={place.title}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
      {actionToConfirm && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={translate(`placeDetail.${actionToConfirm}.title`, { title: place.title })}
          message={translate(`placeDetail.${actionToConfirm}.message`, { title: place.title })}
          confirmLabel={translate(`placeDetail.${actionToConfirm}.action`)}
          onConfirm={runConfirmedAction}
          onCancel={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}
