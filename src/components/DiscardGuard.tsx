import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";

type DiscardGuardProps = {
  isEnabled: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
};

/** Asks before its route is left by a button, the iOS back swipe or Android's back button. */
export function DiscardGuard({ isEnabled, ...dialogProps }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveRoute(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible={blockedAction !== undefined}
      isDestructive
      onConfirm={leaveRoute}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
