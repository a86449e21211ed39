import { resolveTakenTime } from "./resolveTakenTime";

const SANTIAGO = { latitude: -33.45, longitude: -70.67 };
const AUCKLAND = { latitude: -36.85, longitude: 174.76 };

test.each([
  ["2023:12:30 23:04:00", "2023-12-31T02:04:00.000Z", SANTIAGO],
  ["2023:12:30 00:30:00", "2023-12-29T11:30:00.000Z", AUCKLAND],
])(
  "takes the day from the EXIF time %s, not from the instant %s",
  (exifTime, takenAt, location) => {
    const takenTime = resolveTakenTime({ exifTime, creationTime: Date.parse(takenAt), location });

    expect(takenTime).toEqual({ takenAt, localDate: "2023-12-30" });
  },
);

test.each([null, "0000:00:00 00:00:00", "2023:02:30 10:00:00", "    :  :     :  :  "])(
  "estimates the day from the longitude when the EXIF time is %p",
  (exifTime) => {
    const creationTime = Date.parse("2023-12-31T02:04:00Z");

    expect(resolveTakenTime({ exifTime, creationTime, location: SANTIAGO })?.localDate).toBe(
      "2023-12-30",
    );
  },
);

test("prefers a date that the user corrected in the library", () => {
  const takenTime = resolveTakenTime({
    exifTime: "2000:01:01 00:00:00",
    creationTime: Date.parse("2019-07-04T16:00:00Z"),
    location: SANTIAGO,
  });

  expect(takenTime?.localDate).toBe("2019-07-04");
});

test("uses the EXIF time when the library has none", () => {
  const exifTime = "2023:12:30 23:04:00";

  expect(resolveTakenTime({ exifTime, creationTime: null, location: SANTIAGO })?.localDate).toBe(
    "2023-12-30",
  );
});

test("returns null for a photo without any time", () => {
  expect(resolveTakenTime({ exifTime: null, creationTime: null, location: SANTIAGO })).toBeNull();
});

test.each([
  { exifTime: "0000:01:01 00:00:00", creationTime: null },
  { exifTime: null, creationTime: 1_700_000_000_000_000 },
])("ignores a time that a backup and the server would refuse: %j", (sources) => {
  expect(resolveTakenTime({ ...sources, location: AUCKLAND })).toBeNull();
});
