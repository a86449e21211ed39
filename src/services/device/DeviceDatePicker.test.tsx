import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DARK_COLORS } from "@/theme/colors";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { DeviceDatePicker } from "./DeviceDatePicker";

const onChange = jest.fn();
const LATE_EVENING = new Date(2025, 11, 24, 23, 59);

function buildPicker() {
  return (
    <ThemeProvider colorScheme="dark">
      <DeviceDatePicker value="2025-12-03" onChange={onChange} onDismiss={() => {}} />
    </ThemeProvider>
  );
}

afterEach(() => {
  onChange.mockClear();
  jest.restoreAllMocks();
});

describe("on iOS", () => {
  it("shows the day in the app's theme", () => {
    render(buildPicker());

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      value: new Date(2025, 11, 3, 12),
      themeVariant: "dark",
      accentColor: DARK_COLORS.accent,
    });
  });

  it("reports the local day", () => {
    render(buildPicker());

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, LATE_EVENING);

    expect(onChange).toHaveBeenCalledWith("2025-12-24");
  });
});

describe("on Android", () => {
  let open: jest.SpyInstance;
  let dismiss: jest.SpyInstance;

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
    dismiss = jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true);
    render(buildPicker());
  });

  it("does not reopen the dialog when it renders again", () => {
    screen.rerender(buildPicker());

    expect(open).toHaveBeenCalledTimes(1);
  });

  it("reports the local day", () => {
    open.mock.calls[0][0].onValueChange({}, LATE_EVENING);

    expect(onChange).toHaveBeenCalledWith("2025-12-24");
  });

  it("closes the dialog when it unmounts", () => {
    screen.rerender(<></>);

    expect(dismiss).toHaveBeenCalledWith("date");
  });
});
