import { matchImportBlocks } from "./matchImportBlocks";

const SILVER = { koreanName: "은", englishName: "Silver" };
const BUCHU = { koreanName: "부추", englishName: "Buchu leaf" };
const NAC = { koreanName: "엔아세틸시스테인", aliasText: "NAC" };

function matchEntry(entry, text) {
  return matchImportBlocks([entry], [{ id: "label", kind: "ingredients", text }]);
}

it("reports an entry with its names and date", () => {
  const entry = { koreanName: "멜라토닌", englishName: "Melatonin", blockedAt: "2020-01-02" };
  expect(matchEntry(entry, "rice, melatonin 3mg")).toEqual([
    {
      category: "importBan",
      sourceRef: "멜라토닌",
      title: { en: "Melatonin", ko: "멜라토닌" },
      matchBasis: "ingredient",
      sourceRecordDate: "2020-01-02",
      matchedTerms: ["melatonin"],
      textId: "label",
      ranges: [{ textId: "label", start: 6, end: 15 }],
    },
  ]);
});

it.each([
  ["plant parts in brackets", { koreanName: "가상풀(뿌리, 잎)" }, "가상풀추출물"],
  ["an analogue clause", { koreanName: "가상테론 및 그 유사물질" }, "가상테론"],
  ["a trailing plant part", { englishName: "Fictia herb" }, "fictia extract"],
  ["spp.", { englishName: "Fictia spp." }, "Fictia alba"],
  ["a stereo prefix", { englishName: "L-fictine" }, "fictine malate"],
  ["an author", { aliasText: "Fictia alba Linné" }, "fictia alba"],
  ["a bracketed translation", { aliasText: "픽틴(Fictine),\n가상산 등" }, "fictine"],
  ["a comma inside a name", { aliasText: "2,4-FCT, Fictine" }, "2,4-FCT"],
])("matches a name with %s", (_, fields, text) => {
  expect(matchEntry({ koreanName: "가상원료", ...fields }, text)).toHaveLength(1);
});

it.each([
  [SILVER, "정제수, 은, 설탕"],
  [SILVER, "colloidal silver"],
  [BUCHU, "buchu extract"],
  [NAC, "NAC 600mg"],
])("finds the short name of %j in %j", (entry, text) => {
  expect(matchEntry(entry, text)).toHaveLength(1);
});

it.each([
  [SILVER, "볶은쌀, silver hake. 이 제품\n은 냉장 보관"],
  [BUCHU, "부추, 양파"],
  [NAC, "spinach snack"],
  [NAC, "NAC-free"],
  [{ koreanName: "페닐에틸아민", aliasText: "PEA" }, "peanut, pea protein, PEA"],
  [{ koreanName: "석류피", englishName: "Pomegranate bark" }, "pomegranate juice"],
  [{ koreanName: "가상풀(뿌리, 잎)", englishName: "-", aliasText: "Fictia, " }, "뿌리, 잎, a-b"],
])("does not find %j in %j", (entry, text) => {
  expect(matchEntry(entry, text)).toEqual([]);
});

it.each([
  ["육종용", "Cistanche tubulosa"],
  ["지모", "Anemarrhena"],
  ["에키네시아속", "에키나시아"],
  ["카스카로사이드", "Rhamnus purshiana bark"],
  ["로바스타틴", "Monacolin K"],
])("finds %s by the printed name %j", (koreanName, text) => {
  expect(matchEntry({ koreanName }, text)).toHaveLength(1);
});

it("reports only the longer of two nested names", () => {
  const entries = [{ koreanName: "실데나필" }, { koreanName: "호모실데나필" }];
  const texts = [{ id: "label", kind: "ingredients", text: "호모실데나필" }];
  expect(matchImportBlocks(entries, texts)).toMatchObject([{ sourceRef: "호모실데나필" }]);
});

it("leaves the statute citation out of the title", () => {
  const [match] = matchEntry({ koreanName: "가상풀(「가상법」제2조에 해당되는 것)" }, "가상풀");
  expect(match.title).toEqual({ en: "가상풀", ko: "가상풀" });
});

it("translates a bundled condition", () => {
  expect(matchEntry({ koreanName: "곤약 * 미니컵젤리에 한함" }, "곤약젤리")).toMatchObject([
    { matchBasis: "conditional", condition: { en: "Applies only to mini-cup jelly." } },
  ]);
});

it("shows any other condition in the provider's words", () => {
  const [match] = matchEntry({ koreanName: "곤약 * 음료에 한함" }, "곤약");
  expect(match.condition).toEqual({ en: "음료에 한함", ko: "음료에 한함" });
});

it("reads a list once for any number of lookups", () => {
  const getAliasText = jest.fn(() => "NAC");
  const entries = [
    Object.defineProperty({ koreanName: "가상풀" }, "aliasText", { get: getAliasText }),
  ];
  matchImportBlocks(entries, []);
  matchImportBlocks(entries, []);
  expect(getAliasText).toHaveBeenCalledTimes(1);
});
