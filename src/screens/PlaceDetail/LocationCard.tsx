import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useSnackbar } from "@/components/useSnackbar";
import type { Place } from "@/db/records";
import { formatDegrees } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import { useIsOnline } from "@/state/useIsOnline";
import { createStyles } from "@/theme/createStyles";

import { usePlaceCommands } from "./usePlaceCommands";

type FieldName = "address" | "latitude" | "longitude";

export function LocationCard({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {place.address ? (
        <CopyableField name="address" value={place.address} />
      ) : (
        <MissingAddress place={place} />
      )}
      <View style={styles.coordinates}>
        <CopyableField name="latitude" value={formatDegrees(place.latitude)} />
        <CopyableField name="longitude" value={formatDegrees(place.longitude)} />
      </View>
    </Card>
  );
}

function MissingAddress({ place }: { place: Place }): ReactElement {
  const isOnline = useIsOnline();
  const { retryAddress } = usePlaceCommands(place);
  const status = (
    { pending: isOnline ? "pending" : "pendingOffline", failed: "failed", done: "openSea" } as const
  )[place.geocodeState];

  return (
    <LocationField
      name="address"
      action={
        status === "failed" && (
          <Button
            isCompact
            variant="text"
            label={translate("common.retry")}
            onPress={retryAddress}
          />
        )
      }
    >
      <Text color="textSecondary">{translate(`placeDetail.location.${status}`)}</Text>
    </LocationField>
  );
}

function CopyableField({ name, value }: { name: FieldName; value: string }): ReactElement {
  const snackbar = useSnackbar();

  async function copyValue(): Promise<void> {
    const isCopied = await setStringAsync(value).catch(() => false);
    snackbar.show(
      isCopied
        ? { title: translate(`placeDetail.copy.${name}.done`) }
        : { title: translate("placeDetail.copy.failed"), tone: "danger" },
    );
  }

  return (
    <LocationField
      name={name}
      action={
        <IconButton
          icon={Copy}
          variant="plain"
          label={translate(`placeDetail.copy.${name}.action`)}
          onPress={copyValue}
        />
      }
    >
      <Text isTabular={name !== "address"}>{value}</Text>
    </LocationField>
  );
}

interface LocationFieldProps {
  name: FieldName;
  action: ReactNode;
  children: ReactNode;
}

function LocationField({ name, action, children }: LocationFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textMuted">
          {translate(`placeDetail.location.${name}`)}
        </Text>
        {children}
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The two fields stack when large text leaves no room for both.
  coordinates: { flexDirection: "row", flexWrap: "wrap" },
  field: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
