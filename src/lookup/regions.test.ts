import { findProvinceCode, isFromProvince } from "./regions";

it.each([
  ["Seoul City Hall", 37.566, 126.978, "seoul"],
  ["Gwangju", 35.16, 126.85, "southJeollaGwangju"],
  ["Mokpo", 34.81, 126.39, "southJeollaGwangju"],
  ["Seogwipo", 33.25, 126.56, "jeju"],
  ["Fukuoka", 33.59, 130.4, undefined],
  ["New York", 40.71, -74.01, undefined],
])("maps %s (%d, %d) to %s", (_name, latitude, longitude, expected) => {
  expect(findProvinceCode({ latitude, longitude })).toBe(expected);
});

it.each([
  ["전남광주통합특별시 광산구", true],
  ["광주광역시 북구", true],
  ["전라남도 순천시", true],
  ["경기도 광주시", false],
  [undefined, false],
])("treats the address %s as in South Jeolla and Gwangju: %s", (address, expected) => {
  expect(isFromProvince({ category: "recall", notice: { address } }, "southJeollaGwangju")).toBe(
    expected,
  );
});
