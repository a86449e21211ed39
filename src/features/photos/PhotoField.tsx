import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { FieldButton } from "@/components/FieldButton";
import { IconButton } from "@/components/IconButton";
import type { PhotoRef } from "@/db/records";
import { translate } from "@/locales/translate";
import { isStorageFullError } from "@/services/isStorageFullError";
import { useRuntime } from "@/state/useRuntime";
import { RADII } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { discardPhoto } from "./discardPhoto";
import { pickPhoto } from "./pickPhoto";

interface PhotoFieldProps {
  value: PhotoRef | null;
  onChange: (photo: PhotoRef | null) => void;
  /** True while a photo is being picked, when saving the form would leave it out. */
  onBusyChange?: (isBusy: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoField({
  value,
  onChange,
  onBusyChange,
  style,
}: PhotoFieldProps): ReactElement {
  const runtime = useRuntime();
  const { files } = runtime.services;
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function updateBusy(isNowBusy: boolean): void {
    setIsBusy(isNowBusy);
    onBusyChange?.(isNowBusy);
  }

  function replacePhoto(photo: PhotoRef | null): void {
    setErrorMessage(undefined);
    onChange(photo);
    discardPhoto(runtime, value);
  }

  async function choosePhoto(): Promise<void> {
    if (isBusy) return;
    updateBusy(true);
    try {
      const photo = await pickPhoto(runtime);
      if (photo) replacePhoto(photo);
    } catch (error) {
      const cause = isStorageFullError(files, error) ? "storageFull" : "unreadable";
      setErrorMessage(translate(`photos.field.${cause}`));
    } finally {
      updateBusy(false);
    }
  }

  function renderLeading(): ReactNode {
    if (isBusy) return <ActivityIndicator color={colors.accent} />;
    if (!value || value.thumbnailState === "pendingDownload") return null;
    return (
      <Image
        source={files.getUri(value.thumbnailPath)}
        accessibilityLabel=""
        style={styles.thumbnail}
      />
    );
  }

  return (
    <FieldButton
      label={translate("photos.field.label")}
      value={translate(value ? "photos.field.replace" : "photos.field.add")}
      aria-label={translate(value ? "photos.field.replacePhoto" : "photos.field.add")}
      isPrompt={!value}
      icon={value ? ImageIcon : ImagePlus}
      leading={renderLeading()}
      trailing={
        value && (
          <IconButton
            variant="plain"
            icon={X}
            label={translate("photos.field.remove")}
            isDisabled={isBusy}
            onPress={() => replacePhoto(null)}
          />
        )
      }
      error={errorMessage}
      onPress={() => void choosePhoto()}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 34, height: 34, marginLeft: -8, borderRadius: RADII.small },
});
