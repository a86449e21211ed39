import { Image } from "expo-image";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { MapPreview } from "@/features/map/MapPreview";
import { useShowOnMap } from "@/features/map/useShowOnMap";
import type { ImportResult } from "@/features/photos/import/importPhotos";
import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";

import { ImportLayout } from "./ImportLayout";
import { ImportMessage } from "./ImportMessage";
import { FAN_PHOTO_COUNT, PhotoFan } from "./PhotoFan";
import { SummaryDetails } from "./SummaryDetails";

interface ImportSummaryProps {
  result: ImportResult;
  listId: string;
  onRetry: () => void;
  onImportMore: () => void;
}

export function ImportSummary({
  result,
  listId,
  onRetry,
  onImportMore,
}: ImportSummaryProps): ReactElement {
  const { places, failedAssets, remainingAssets, stopReason } = result;
  const showOnMap = useShowOnMap();
  const listName = useLists().listsById.get(listId)?.name;
  const hasPlaces = places.length > 0;
  const retryCount = failedAssets.length + remainingAssets.length;
  const retryKey = stopReason ? "photos.summary.resume" : "photos.summary.retry";

  function getMessage(): string {
    if (stopReason === "cancelled") return translate("photos.summary.cancelled");
    if (!hasPlaces) return translate("photos.summary.unchanged");
    if (!listName) return translate("photos.summary.addedToMap");
    return translate("photos.summary.addedToList", { list: listName });
  }

  const footer = (
    <>
      {hasPlaces ? (
        <Button
          icon={MapIcon}
          label={translate("photos.summary.showOnMap")}
          onPress={() => showOnMap({ coordinates: places })}
        />
      ) : (
        <Button label={translate("common.done")} onPress={router.back} />
      )}
      {retryCount > 0 ? (
        <Button
          variant="text"
          label={translate(retryKey, { count: retryCount })}
          onPress={onRetry}
        />
      ) : (
        <Button
          variant="text"
          label={translate("photos.summary.importMore")}
          onPress={onImportMore}
        />
      )}
    </>
  );

  return (
    <ImportLayout footer={footer}>
      <ImportMessage
        picture={
          hasPlaces ? (
            <PhotoFan>
              {places.slice(0, FAN_PHOTO_COUNT).map(({ id, photoId }) => (
                <Thumbnail key={id} photoId={photoId} />
              ))}
            </PhotoFan>
          ) : (
            <View style={styles.icon}>
              <IconTile icon={Images} size={72} />
            </View>
          )
        }
        title={
          hasPlaces
            ? translate("photos.summary.added", { count: places.length })
            : translate("photos.summary.nothingAdded")
        }
        message={getMessage()}
      >
        <SummaryDetails result={result} />
        {hasPlaces && (
          <Card>
            <MapPreview pins={places} style={styles.map} />
          </Card>
        )}
      </ImportMessage>
    </ImportLayout>
  );
}

function Thumbnail({ photoId }: { photoId: string | null }): ReactElement {
  return (
    <Image
      source={useThumbnailUri(photoId)}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ icon: { alignItems: "center" }, map: { height: 200 } });
