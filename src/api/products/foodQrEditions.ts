import { addHours } from "date-fns/addHours";

import type { FoodQrEdition, FoodQrRow } from "../validators/foodQrRows";
import type { ProductRecord } from "../validators/productRows";

const KOREA_UTC_OFFSET_HOURS = 9;

interface EditionRows {
  edition: FoodQrEdition;
  rows: FoodQrRow[];
}

/** Validity dates are inclusive and in Korean time. A missing date is no limit. */
function isEditionValid({ validFrom, validUntil }: FoodQrEdition, now: Date): boolean {
  const today = addHours(now, KOREA_UTC_OFFSET_HOURS).toISOString().slice(0, 10);
  return (validFrom ?? today) <= today && today <= (validUntil ?? today);
}

function groupByEdition(rows: FoodQrRow[]): EditionRows[] {
  const groups = new Map<string, EditionRows>();
  for (const row of rows) {
    const group = groups.get(row.edition.key) ?? { edition: row.edition, rows: [] };
    group.rows.push(row);
    groups.set(row.edition.key, group);
  }
  return [...groups.values()];
}

function joinField(
  rows: FoodQrRow[],
  fieldName: "ingredientText" | "allergenText" | "cautionText",
  separator: string,
): string | undefined {
  const texts = rows
    .filter((row) => row[fieldName])
    .sort((first, second) => first.serialNumber - second.serialNumber)
    .map((row) => row[fieldName]);
  return texts.length > 0 ? [...new Set(texts)].join(separator) : undefined;
}

/** Returns one record for each manufacturing report, because a recall may name any of them. */
function toRecords({ edition, rows }: EditionRows): ProductRecord[] {
  const record: ProductRecord = {
    name: edition.name,
    barcode: edition.barcode,
    // Without the comma, a term or an exclusion could span two rows.
    rawIngredients: joinField(rows, "ingredientText", ",\n") ?? "",
    allergenText: joinField(rows, "allergenText", ", "),
    cautionText: joinField(rows, "cautionText", "\n"),
    recordDate: edition.modifiedAt,
  };
  const reports = rows.flatMap((row) => row.report ?? []);
  return reports.length > 0 ? reports.map((report) => ({ ...record, ...report })) : [record];
}

/** Joins the rows of the four operations into records of the editions that are valid at `now`. */
export function joinValidEditions(rows: FoodQrRow[], now: Date): ProductRecord[] {
  return groupByEdition(rows)
    .filter(({ edition }) => isEditionValid(edition, now))
    .flatMap(toRecords);
}
