import hazards from "@/data/hazards.json";

import { matchHazards } from "./matchHazards";

const matchText = (text, kind = "ingredients") => matchHazards([{ id: "label", kind, text }]);
const getIds = (text) => matchText(text).map(({ sourceRef }) => sourceRef);

it.each([
  ["볶음땅\n콩, 아스파\n탐", "aspartame"],
  ["preservative (E 250)", "nitrite-nitrate"],
  ["FD&C Red #3", "erythrosine"],
  ["식용색소 황색 제4호", "annex-v-colours"],
  ["partially hydrogenated cottonseed oil", "partially-hydrogenated-oil"],
  ["카바추출물", "kava"],
])("finds in %j the hazard %s", (text, id) => {
  expect(getIds(text)).toEqual([id]);
});

it.each([
  "taurine 250 mg, vitamin E 110 IU, vitamin E 102, E2500, pepper red 3%",
  "디카페인 커피, 무카페인, caffeine-free, decaffeinated tea",
  "isomaltooligosaccharide, isomaltulose",
  "cascara, rhubarb, aloe vera gel",
  "thiamine mononitrate, onion bhaji, 카바이드",
])("finds nothing in %j", (text) => {
  expect(getIds(text)).toEqual([]);
});

it("puts related terms on one card", () => {
  expect(matchText("maltitol, 자일리톨")).toMatchObject([
    { sourceRef: "sugar-alcohols", matchedTerms: ["maltitol", "자일리톨"] },
  ]);
});

it("reports the longer of two nested terms", () => {
  expect(matchText("아질산나트륨")[0].matchedTerms).toEqual(["아질산나트륨"]);
});

it("names the body, instrument and date", () => {
  expect(matchText("titanium dioxide")[0]).toMatchObject({
    body: { en: "European Commission" },
    instrument: { en: "Regulation (EU) 2022/63" },
    sourceRecordDate: "2022-02-07",
  });
});

it("does not read a notice's reason as ingredients", () => {
  expect(matchText("사이클라메이트 검출", "recallReason")).toEqual([]);
});

it("bundles no verdict and no advice", () => {
  const copy = hazards.map(({ title, note, body, instrument }) => [title, note, body, instrument]);
  expect(JSON.stringify(copy)).not.toMatch(/safe|avoid|should|안전|안심|피하|드세요|마세요/i);
});
