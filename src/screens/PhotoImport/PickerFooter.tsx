import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { useUsage } from "@/features/premium/useUsage";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";

import { TargetListChips } from "./TargetListChips";

interface PickerFooterProps {
  selectedCount: number;
  listId: string;
  onListChange: (listId: string) => void;
  onImport: () => void;
}

export function PickerFooter({
  selectedCount,
  listId,
  onListChange,
  onImport,
}: PickerFooterProps): ReactElement {
  const placeCount = useUsage("places");
  const isPremium = useSetting("premiumActive");

  return (
    <>
      <TargetListChips listId={listId} onListChange={onListChange} />
      <Button
        label={
          selectedCount === 0
            ? translate("photos.footer.select")
            : translate("photos.footer.import", { count: selectedCount })
        }
        isDisabled={selectedCount === 0}
        onPress={onImport}
      />
      {!isPremium && (
        <Text variant="caption" color="textMuted" align="center" isTabular>
          {translate("photos.footer.usage", { count: placeCount, limit: FREE_LIMITS.places })}
        </Text>
      )}
    </>
  );
}
