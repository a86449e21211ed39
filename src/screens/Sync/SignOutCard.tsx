import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";

import { Card } from "@/components/Card";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";

import { useSessionActions } from "./useSessionActions";

type ActionName = "signOut" | "deleteCloudCopy";

interface SignOutCardProps {
  unsentCount: number;
  missingPhotoCount: number;
}

/** The two ways to end a sign-in, each behind a confirmation that says what has not synced. */
export function SignOutCard({ unsentCount, missingPhotoCount }: SignOutCardProps): ReactElement {
  const actions = useSessionActions();
  const [selectedAction, setSelectedAction] = useState<ActionName | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  function buildMessage(action: ActionName): string {
    const paragraphs = [translate(`sync.${action}.message`)];
    if (action === "signOut" && unsentCount > 0) {
      paragraphs.push(translate("sync.signOut.pendingChanges", { count: unsentCount }));
    }
    if (missingPhotoCount > 0) {
      paragraphs.push(translate(`sync.${action}.missingPhotos`, { count: missingPhotoCount }));
    }
    return paragraphs.join("\n\n");
  }

  async function runAction(action: ActionName): Promise<void> {
    setIsRunning(true);
    await actions[action]();
    setIsRunning(false);
    setSelectedAction(null);
  }

  return (
    <>
      <Card>
        <Row
          title={translate("sync.signOut.action")}
          leading={<IconTile icon={LogOut} tone="neutral" />}
          onPress={() => setSelectedAction("signOut")}
        />
        <Row
          title={translate("sync.deleteCloudCopy.action")}
          titleColor="danger"
          leading={<IconTile icon={Trash} tone="danger" />}
          onPress={() => setSelectedAction("deleteCloudCopy")}
        />
      </Card>
      {selectedAction && (
        <ConfirmDialog
          isVisible
          title={translate(`sync.${selectedAction}.title`)}
          message={buildMessage(selectedAction)}
          confirmLabel={translate(`sync.${selectedAction}.action`)}
          isDestructive={selectedAction === "deleteCloudCopy"}
          isLoading={isRunning}
          onConfirm={() => runAction(selectedAction)}
          onCancel={() => setSelectedAction(null)}
        />
      )}
    </>
  );
}
