import { match } from "ts-pattern";

import type { Lookup } from "@/types/lookup";
import type { Product } from "@/types/records";
import type { SourceClient, SourceQuery, SourceResult } from "@/types/sources";

import { isFailedState } from "./lookupStatus";
import { getSearchedName } from "./products";

export function getSourceQuery(lookup: Lookup): SourceQuery {
  return match(lookup.kind)
    .returnType<SourceQuery>()
    .with("barcode", () => ({ kind: "barcode", gtin: lookup.query }))
    .with("name", () => ({ kind: "name", name: getSearchedName(lookup) }))
    .with("ingredient", () => ({ kind: "ingredient" }))
    .exhaustive();
}

/** The sources know far more products by name than by barcode, so an added name is searched too. */
export async function queryProducts(
  client: SourceClient<Product>,
  lookup: Lookup,
): Promise<SourceResult<Product>> {
  const request = client.query(getSourceQuery(lookup));
  if (lookup.kind !== "barcode" || lookup.userName === undefined) return request;

  const [byBarcode, byName] = await Promise.all([
    request,
    client.query({ kind: "name", name: lookup.userName }),
  ]);
  // A record with a barcode is either in `byBarcode` or of another product.
  const candidates = byName.records.filter(({ barcode }) => barcode === undefined);
  if (isFailedState(byBarcode.state))
    return { ...byBarcode, records: [...byBarcode.records, ...candidates] };
  if (byBarcode.state === "ok") return byBarcode;
  const state = byName.state === "ok" && candidates.length === 0 ? "empty" : byName.state;
  return { ...byName, state, records: candidates };
}
