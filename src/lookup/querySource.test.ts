import { TIMESTAMP, buildLookup, buildProduct } from "../../test/lookupFixtures";
import { queryProducts } from "./querySource";

const CANDIDATE = buildProduct({ barcode: undefined });

function queryWithAddedName(barcodeState, nameRecords) {
  const query = async ({ kind }) =>
    kind === "barcode"
      ? { state: barcodeState, records: [], fetchedAt: TIMESTAMP }
      : { state: "ok", records: nameRecords, fetchedAt: TIMESTAMP };
  return queryProducts({ query }, buildLookup({ userName: "현미 과자" }));
}

it("returns the added name's matches for an unknown barcode", async () => {
  expect(await queryWithAddedName("empty", [CANDIDATE])).toMatchObject({
    state: "ok",
    records: [CANDIDATE],
  });
});

it("drops a match that has another barcode", async () => {
  const otherProduct = buildProduct({ barcode: "08800000000022" });

  expect(await queryWithAddedName("empty", [otherProduct])).toMatchObject({
    state: "empty",
    records: [],
  });
});

it("reports a failed barcode request although the name was found", async () => {
  expect(await queryWithAddedName("timeout", [CANDIDATE])).toMatchObject({
    state: "timeout",
    records: [CANDIDATE],
  });
});
