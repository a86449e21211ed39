import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import * as texture from "@/features/globe/drawGlobeTexture";
import { Globe } from "@/features/globe/Globe";
import { SPHERE_SCALE } from "@/features/globe/sphere";

import { createTestRuntime } from "../../../test/createTestRuntime";
import { createPlaces, TOKYO, TOKYO_ADDRESS } from "../../../test/factories";
import { getCamera } from "../../../test/mapQueries";
import { advanceTimers, renderApp } from "../../../test/renderApp";

const mockFrames = { isActive: false, callback: (_frame) => {}, renderCount: 0 };

// Reanimated's published mock has no frame loop, and its shared values do not outlive a render.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = jest.requireActual("react");
  const mock = jest.requireActual("react-native-reanimated/mock");
  const controller = { setActive: (isActive) => void (mockFrames.isActive = isActive) };
  return {
    ...mock,
    clamp: (value, min, max) => Math.min(Math.max(value, min), max),
    useSharedValue: (value) => useState(mock.useSharedValue(value))[0],
    useFrameCallback(callback) {
      mockFrames.callback = callback;
      mockFrames.renderCount += 1;
      return controller;
    },
  };
});

// globeShader.test.ts covers the drawing itself.
const drawTexture = jest.spyOn(texture, "drawGlobeTexture").mockImplementation(() => ({}));
jest.spyOn(texture, "buildCountryPath").mockImplementation(() => ({}));

async function renderGlobe() {
  const runtime = await createTestRuntime();
  createPlaces(runtime.journal, 5);
  createPlaces(runtime.journal, 1, {
    ...TOKYO,
    ...TOKYO_ADDRESS,
    listIds: [BUILT_IN_LIST_IDS.nature],
  });
  await runtime.stores.camera.update({ center: { latitude: 0, longitude: 0 } });
  await renderApp({ runtime });
  fireEvent.press(screen.getByRole("button", { name: "Show globe" }));
  await advanceTimers(0);
  await advanceTimers(1000);
  return runtime;
}

function runFrames(count) {
  act(() => {
    for (let frame = 0; frame < count && mockFrames.isActive; frame++) {
      mockFrames.callback({ timeSincePreviousFrame: 16 });
    }
  });
}

/** Taps `offset` radii to the right of the sphere's centre. */
async function tapGlobe(offset = 0) {
  const { size } = screen.UNSAFE_getByType(Globe).props;
  const point = { x: (size / 2) * (1 + offset * SPHERE_SCALE), y: size / 2 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId("globe-tap"), [{ state: State.ACTIVE, ...point }]),
  );
}

it("shows the journal's totals", async () => {
  await renderGlobe();

  expect(screen.getByText("2 countries")).toBeOnTheScreen();
  expect(screen.getByText("2 cities · 6 places")).toBeOnTheScreen();
});

it("applies the filter to the fills and pins", async () => {
  await renderGlobe();

  fireEvent.press(screen.getByRole("radio", { name: "Nature" }));
  await advanceTimers(1000);

  expect(drawTexture.mock.lastCall[0]).toMatchObject({
    fillOpacities: new Map([["JP", 0.2]]),
    dots: [{ ...TOKYO, color: "#2C8A57" }],
  });
});

it("returns to the flat map at the tapped point", async () => {
  await renderGlobe();

  await tapGlobe(0.5);

  expect(screen.getByRole("button", { name: "Show globe" })).toBeOnTheScreen();
  expect(getCamera().center).toEqual({
    latitude: expect.closeTo(0),
    longitude: expect.closeTo(30),
  });
});

it("spins without a React render", async () => {
  await renderGlobe();
  mockFrames.renderCount = 0;

  runFrames(120);

  expect(mockFrames.renderCount).toBe(0);
  await tapGlobe();
  expect(getCamera().center.longitude).toBeLessThan(-5);
});

it("keeps turning after a fling", async () => {
  await renderGlobe();

  act(() =>
    fireGestureHandler(getByGestureTestId("globe-pan"), [{ velocityX: -1000, velocityY: 0 }]),
  );
  runFrames(30);

  await tapGlobe();
  expect(getCamera().center.longitude).toBeGreaterThan(20);
});

it("stops while another tab is shown", async () => {
  await renderGlobe();
  expect(mockFrames.isActive).toBe(true);

  act(() => router.navigate("/settings"));

  expect(mockFrames.isActive).toBe(false);
});

it("stays still under Reduce Motion", async () => {
  jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(true);

  await renderGlobe();

  expect(mockFrames.isActive).toBe(false);
});
