import { parsePhotoLocation } from "./parsePhotoLocation";

test.each([
  null,
  { latitude: 0, longitude: 0 },
  { latitude: null, longitude: 2.35 },
  { latitude: NaN, longitude: NaN },
  { latitude: "", longitude: "2.35" },
  { latitude: 91, longitude: 2.35 },
])("finds no location in %p", (rawLocation) => {
  expect(parsePhotoLocation(rawLocation)).toBeNull();
});

test.each([
  { latitude: 51.4779, longitude: 0 },
  { latitude: 0, longitude: 32.58 },
])("accepts %p, which has one zero", (location) => {
  expect(parsePhotoLocation(location)).toEqual(location);
});
