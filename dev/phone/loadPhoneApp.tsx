import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, type ComponentType } from "react";

import { App } from "@/App";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { useRuntime } from "@/state/useRuntime";

import { devBilling } from "../billing/devBilling";
import { SHARED_COMMANDS } from "../commands/sharedCommands";

function DevMenuCommands(): null {
  const runtime = useRuntime();
  useEffect(() => {
    void registerDevMenuItems(
      Object.values(SHARED_COMMANDS).flatMap(({ label, run }) =>
        label ? [{ name: label, callback: () => void run(runtime) }] : [],
      ),
    );
  }, [runtime]);
  return null;
}

export async function loadApp(): Promise<ComponentType> {
  const services = { ...createDeviceServices(), billing: devBilling };
  return function PhoneApp() {
    return (
      <App services={services}>
        <DevMenuCommands />
      </App>
    );
  };
}
