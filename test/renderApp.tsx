import { act, renderRouter } from "expo-router/testing-library";

import { RuntimeContext } from "@/state/useRuntime";

import { createTestRuntime, type TestRuntime } from "./createTestRuntime";
import { FakeDatePicker } from "./fakes/FakeDatePicker";
import { fakeMapComponents } from "./fakes/FakeMap";

interface RenderOptions {
  /** A runtime that the test has prepared; the default is a fresh install. */
  runtime?: TestRuntime;
  initialUrl?: string;
}

/** Renders the real routes over the real database schema, with fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<TestRuntime> {
  const runtime = options.runtime ?? (await createTestRuntime());
  Object.assign(runtime.services, { map: fakeMapComponents, DatePicker: FakeDatePicker });
  renderRouter("./app", {
    initialUrl: options.initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTimers(0);
  return runtime;
}

/** Advances the fake timers and lets pending promises and renders finish. */
export async function advanceTimers(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
