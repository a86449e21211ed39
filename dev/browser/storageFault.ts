export type StorageFault = "storageFull" | "stall" | null;

let fault: StorageFault = null;

/** Makes later file operations fail, or wait until the fault is cleared. */
export function setStorageFault(nextFault: StorageFault): void {
  fault = nextFault;
}

export async function applyStorageFault(): Promise<void> {
  if (fault === "storageFull") throw new Error("ENOSPC (No space left on device)");
  while (fault === "stall") await new Promise((resolve) => setTimeout(resolve, 100));
}
