import { en } from "./en";
import { ko } from "./ko";
import { TRANSLATORS } from "./translators";

function flattenMessages(node, path = "") {
  if (typeof node === "string") return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}.${key}`));
}

// Korean has one plural form, which stands for English's `_other`.
function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    flattenMessages(locale)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, message]) => [
        key.replace(/_other$/, ""),
        (message.match(/{{.+?}}/g) ?? []).sort(),
      ]),
  );
}

it.each([
  ["English", en],
  ["Korean", ko],
])("has no verdict word in %s", (_name, locale) => {
  const violations = flattenMessages(locale).filter(([, message]) =>
    /safe|안전|안심/i.test(message),
  );

  expect(violations).toEqual([]);
});

it("has the same keys and placeholders in both languages", () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

// Hermes has no Intl.PluralRules, so i18next would look for a `_one` key in Korean too.
it("has no plural suffix in Korean", () => {
  expect(flattenMessages(ko).filter(([key]) => /_(one|other)$/.test(key))).toEqual([]);
});

it("leaves template syntax in an interpolated value as text", () => {
  const names = "$t(common.appName) {{names}} $& <b>";

  expect(TRANSLATORS.en.t("results.lookedFor", { names })).toContain(names);
});
