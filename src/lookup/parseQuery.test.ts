import { parseQuery } from "./parseQuery";

it.each([
  "8800000000015",
  " 8 800000 000015 ",
  "880-0000-00001-5",
  "８８０００００００００１５",
  "8800000000015\u200b",
])("reads %j as a barcode", (input) => {
  expect(parseQuery("name", input)).toEqual({
    request: { kind: "barcode", query: "08800000000015" },
  });
});

it.each([
  ["1664", "1664"],
  ["  들녘\u3000 메밀국수\n", "들녘 메밀국수"],
  ["우유".normalize("NFD"), "우유"],
])("reads %j as the name %j", (input, query) => {
  expect(parseQuery("name", input)).toEqual({ request: { kind: "name", query } });
});

it("keeps the line breaks of ingredient text", () => {
  expect(parseQuery("ingredient", "rice\nmilk").request.query).toBe("rice\nmilk");
});

it.each([
  ["tooShort", ""],
  ["tooShort", " a "],
  ["tooShort", ",,,"],
  ["invalidBarcode", "880000000001"],
])("returns %s for %j", (error, input) => {
  expect(parseQuery("name", input)).toEqual({ error });
});

it.each([
  [2000, undefined],
  [2001, "tooLong"],
])("with %d characters returns the error %s", (length, error) => {
  expect(parseQuery("ingredient", "a".repeat(length)).error).toBe(error);
});
