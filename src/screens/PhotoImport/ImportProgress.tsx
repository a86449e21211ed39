import { Image } from "expo-image";
import { useKeepAwake } from "expo-keep-awake";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { ImportLayout } from "./ImportLayout";
import { ImportMessage } from "./ImportMessage";
import { FAN_PHOTO_COUNT, PhotoFan } from "./PhotoFan";
import type { RunningImport } from "./useImportRun";

interface ImportProgressProps {
  state: RunningImport;
  onCancel: () => void;
}

export function ImportProgress({ state, onCancel }: ImportProgressProps): ReactElement {
  const { phase, assets, processedCount } = state;
  const { photoLibrary } = useRuntime().services;
  const title = translate(`photos.progress.${phase}`);

  // Locking the screen suspends the app, and the import with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Closing the screen cancels instead, so the summary says what was imported.
  usePreventRemove(true, onCancel);

  return (
    <ImportLayout
      footer={
        <Button
          variant="secondary"
          label={translate(phase === "importing" ? "common.cancel" : "photos.progress.skip")}
          onPress={onCancel}
        />
      }
    >
      <ImportMessage
        picture={
          <PhotoFan>
            {assets.slice(0, FAN_PHOTO_COUNT).map(({ id }) => (
              <Image
                key={id}
                source={photoLibrary.getAssetUri(id)}
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            ))}
          </PhotoFan>
        }
        title={title}
        message={translate("photos.progress.hint")}
      >
        <ProgressBar progress={processedCount / assets.length} label={title} />
        <Text variant="label" color="textSecondary" align="center" isTabular>
          {translate("photos.progress.count", { count: processedCount, total: assets.length })}
        </Text>
      </ImportMessage>
    </ImportLayout>
  );
}
