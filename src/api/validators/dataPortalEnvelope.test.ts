import { parseDataPortalEnvelope } from "./dataPortalEnvelope";

const ROW = { prdlstNm: "메밀국수" };
const SUCCESS_HEADER = { resultCode: "00" };

function parseBody(data, status = 200) {
  return parseDataPortalEnvelope("HACCP", { status, data });
}

it.each([
  [[ROW], [ROW]],
  [[{ item: ROW }], [ROW]],
  [{ item: ROW }, [ROW]],
  [{ item: [ROW] }, [ROW]],
  [[], []],
  ["", []],
  [null, []],
  [undefined, []],
])("normalises items %j", (items, expectedRows) => {
  const body = { totalCount: expectedRows.length, items };
  expect(parseBody({ header: SUCCESS_HEADER, body }).rows).toEqual(expectedRows);
});

it("accepts HACCP's success code and string count", () => {
  expect(parseBody({ header: { resultCode: "OK" }, body: { totalCount: "7" } }).totalCount).toBe(7);
});

describe.each([
  ["30", 403, "failed"],
  ["12", 400, "failed"],
  ["22", 429, "quotaExceeded"],
  ["23", 200, "quotaExceeded"],
])("gateway error %s under HTTP %i", (code, status, kind) => {
  const expectedError = expect.objectContaining({
    kind,
    message: `HACCP returned returnReasonCode=${code}`,
  });

  it("is read from JSON", () => {
    const data = { OpenAPI_ServiceResponse: { cmmMsgHeader: { returnReasonCode: code } } };
    expect(() => parseBody(data, status)).toThrow(expectedError);
  });

  it("is read from XML", () => {
    const data = `<cmmMsgHeader><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader>`;
    expect(() => parseBody(data, status)).toThrow(expectedError);
  });
});

it("reads a plain HTTP 429 as an exceeded quota", () => {
  expect(() => parseBody("", 429)).toThrow(expect.objectContaining({ kind: "quotaExceeded" }));
});

it("throws for an error code with a count of zero", () => {
  const data = { header: { resultCode: "11" }, body: { totalCount: 0 } };
  expect(() => parseBody(data)).toThrow("HACCP returned resultCode=11");
});

it.each([undefined, {}, { totalCount: null }, { totalCount: "" }, { totalCount: 0, items: "x" }])(
  "throws for a success code with body %j",
  (body) => {
    expect(() => parseBody({ header: SUCCESS_HEADER, body })).toThrow("unknown JSON shape");
  },
);
