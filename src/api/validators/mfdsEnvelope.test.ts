import { parseMfdsEnvelope } from "./mfdsEnvelope";

function parseBody(data) {
  return parseMfdsEnvelope("I0490", { status: 200, data });
}

function parseCode(code) {
  return parseBody({ I0490: { total_count: "0", RESULT: { CODE: code } } });
}

it("returns no rows for INFO-200", () => {
  expect(parseCode("INFO-200").rows).toEqual([]);
});

it.each([
  ["INFO-300", "quotaExceeded"],
  ["INFO-310", "quotaExceeded"],
  ["INFO-320", "quotaExceeded"],
  ["ERROR-503", "quotaExceeded"],
  ["INFO-500", "keyInUse"],
  ["INFO-100", "failed"],
  ["INFO-700", "failed"],
  ["ERROR-300", "failed"],
  ["ERROR-500", "failed"],
])("throws for %s with kind %s", (code, kind) => {
  expect(() => parseCode(code)).toThrow(expect.objectContaining({ kind }));
});

it("reads RESULT at the top level", () => {
  expect(() => parseBody({ RESULT: { CODE: "ERROR-503" } })).toThrow(
    "I0490 returned RESULT.CODE=ERROR-503",
  );
});

it("recognises the HTML alert for a key in use", () => {
  const html = "<script>alert('현재 접속 중인 인증키입니다.');</script>";
  expect(() => parseBody(html)).toThrow(expect.objectContaining({ kind: "keyInUse" }));
});

it("throws for a success code without rows", () => {
  expect(() => parseCode("INFO-000")).toThrow("without rows");
});

it("throws for the envelope of another service", () => {
  expect(() => parseBody({ C005: { RESULT: { CODE: "INFO-200" } } })).toThrow("unknown JSON shape");
});
