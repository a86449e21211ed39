import { useContext } from "react";

import { type SnackbarControls, SnackbarControlsContext } from "./SnackbarProvider";

export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarControlsContext);
  if (!controls) throw new Error("useSnackbar requires a SnackbarProvider ancestor.");
  return controls;
}
