import { getStatusValues } from "./modelStatus";

it("switches from MB to GB at 1,000 MB", () => {
  expect(getStatusValues({ sizeBytes: 640_000_000, downloadedBytes: 0 })).toMatchObject({
    size: "640 MB",
    requiredSize: "1.3 GB",
  });
});

it.each([
  [999, 1000, 99],
  [1200, 1000, 100],
  [0, 0, 0],
])("reports %i of %i bytes as %i percent", (downloadedBytes, sizeBytes, expected) => {
  expect(getStatusValues({ sizeBytes, downloadedBytes }).percent).toBe(expected);
});
