import { createRuntime, type Runtime } from "@/state/createRuntime";

import { createHeadlessServices, type TestServices } from "./createHeadlessServices";

export interface TestRuntime extends Runtime {
  services: TestServices;
}

/** Starts a runtime on a new simulated phone, or restarts the one that owns `services`. */
export async function createTestRuntime(services = createHeadlessServices()): Promise<TestRuntime> {
  return { ...(await createRuntime(services)), services };
}
