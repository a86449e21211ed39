import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Path } from "react-native-svg";

import { WorldMap } from "./WorldMap";

const COLORS = { waterColor: "blue", landColor: "white", borderColor: "grey", fillColor: "orange" };

describe("WorldMap", () => {
  it("draws one path for the land and one for each opacity", () => {
    const opacities = new Map([
      ["FR", 0.8],
      ["NO", 0.2],
      ["BR", 0.2],
    ]);

    render(<WorldMap {...COLORS} fillOpacityByCountry={opacities} />);

    const paths = screen.UNSAFE_getAllByType(Path);
    expect(paths.map(({ props }) => props.fillOpacity)).toEqual([undefined, 0.8, 0.2]);
  });

  it("positions a marker at its coordinate", () => {
    const bounds = { west: -90, south: -45, east: 90, north: 45 };
    const coordinate = { latitude: 0, longitude: 45 };
    const markers = [{ id: "pin", coordinate, content: <Text>Pin</Text> }];
    render(<WorldMap {...COLORS} bounds={bounds} markers={markers} />);

    fireEvent(screen.getByTestId("world-map"), "layout", {
      nativeEvent: { layout: { width: 512, height: 128 } },
    });

    expect(screen.getByTestId("world-map-marker-pin")).toHaveStyle({ left: 384, top: 64 });
  });
});
