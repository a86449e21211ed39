import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

export type SnackbarMessage = {
  title: string;
  detail?: string;
  tone?: "success" | "info" | "danger";
  action?: { label: string; onPress: () => void };
  /** Called when the message times out, is replaced or is dismissed, and never after its action. */
  onExpire?: () => void;
};

export type SnackbarControls = {
  show: (message: SnackbarMessage) => void;
  dismiss: () => void;
};

type SnackbarDisplay = { message: SnackbarMessage; runAction: () => void };

export const SNACKBAR_TIMEOUT_MS = 4000;
export const SNACKBAR_ACTION_TIMEOUT_MS = 8000;

export const SnackbarControlsContext = createContext<SnackbarControls | null>(null);
export const SnackbarDisplayContext = createContext<SnackbarDisplay | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  // State lags behind two calls in one event, which would skip or repeat a message's callback.
  const messageRef = useRef<SnackbarMessage | null>(null);

  const swapMessage = useCallback((nextMessage: SnackbarMessage | null) => {
    const previousMessage = messageRef.current;
    messageRef.current = nextMessage;
    setMessage(nextMessage);
    return previousMessage;
  }, []);

  const controls = useMemo<SnackbarControls>(
    () => ({
      show(nextMessage) {
        swapMessage({ ...nextMessage })?.onExpire?.();
        AccessibilityInfo.announceForAccessibility(
          [nextMessage.title, nextMessage.detail].filter(Boolean).join(". "),
        );
      },
      dismiss() {
        swapMessage(null)?.onExpire?.();
      },
    }),
    [swapMessage],
  );

  const display = useMemo(
    () => message && { message, runAction: () => swapMessage(null)?.action?.onPress() },
    [message, swapMessage],
  );

  useEffect(() => {
    if (!message) return;
    const needsLongerTimeout = message.action !== undefined || message.tone === "danger";
    const timer = setTimeout(
      controls.dismiss,
      needsLongerTimeout ? SNACKBAR_ACTION_TIMEOUT_MS : SNACKBAR_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [message, controls]);

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarDisplayContext value={display}>{children}</SnackbarDisplayContext>
    </SnackbarControlsContext>
  );
}
