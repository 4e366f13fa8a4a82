import type { LookupRepository } from "@/db/lookupRepository";
import type { Lookup, LookupRequest } from "@/types/lookup";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { Services } from "@/types/services";
import { SOURCE_IDS } from "@/types/sources";
import type { SourceId } from "@/types/sources";

import {
  applyProductResult,
  createLookup,
  replaceQueryWithBarcode,
  replaceUserName,
  setSourceStatus,
} from "./lookupUpdates";
import { matchLists } from "./matchLists";
import { getSourceQuery, queryProducts } from "./querySource";

type LookupUpdater = (lookup: Lookup) => Lookup;

/**
 * Every change to a lookup's inputs. Each method resolves once its change is stored; the sources
 * that it starts answer later, whether or not a screen is open.
 */
export interface LookupRunner {
  /** Resolves to the new lookup's ID. */
  startLookup(request: LookupRequest): Promise<string>;
  retrySources(id: string, sourceIds: readonly SourceId[]): Promise<void>;
  refreshLookup(id: string): Promise<void>;
  /** A `productId` of null rejects every candidate. */
  selectProduct(id: string, productId: string | null): Promise<void>;
  setUserName(id: string, userName: string): Promise<void>;
  setBarcode(id: string, gtin: string): Promise<void>;
  /** Replaces the user text at `textIndex`, or appends one. */
  setUserText(id: string, text: string, textIndex?: number): Promise<void>;
}

export function createLookupRunner(
  { sources, clock, createId }: Pick<Services, "sources" | "clock" | "createId">,
  lookups: LookupRepository,
): LookupRunner {
  /** Keyed by lookup and source. The answer to an earlier run is discarded. */
  const latestRunIds = new Map<string, number>();
  let runCount = 0;

  function getTimestamp(): string {
    return clock.getNow().toISOString();
  }

  /** Changes the inputs and the matches in one write, so no section describes unchecked input. */
  async function updateAndMatch(id: string, updater: LookupUpdater): Promise<void> {
    const [recall, importBlock] = await Promise.all([
      sources.lists.recall.readList(),
      sources.lists.importBlock.readList(),
    ]);
    await lookups.updateLookup(id, (lookup) =>
      matchLists(updater(lookup), { recall, importBlock }),
    );
  }

  async function querySource(lookup: Lookup, sourceId: SourceId): Promise<LookupUpdater> {
    if (sourceId === "recall" || sourceId === "importBlock") {
      // updateAndMatch reads the records from the cache that this query refreshes.
      const status = await sources.clients[sourceId].query(getSourceQuery(lookup));
      return (current) => setSourceStatus(current, sourceId, status);
    }
    const result = await queryProducts(sources.clients[sourceId], lookup);
    return (current) => applyProductResult(current, sourceId, result);
  }

  async function runSource(lookup: Lookup, sourceId: SourceId, runId: number): Promise<void> {
    const applyResult = await querySource(lookup, sourceId);
    if (latestRunIds.get(`${lookup.id}/${sourceId}`) === runId)
      await updateAndMatch(lookup.id, applyResult);
  }

  async function startSources(
    id: string,
    sourceIds: readonly SourceId[],
    updater: LookupUpdater = (lookup) => lookup,
  ): Promise<void> {
    const runId = ++runCount;
    sourceIds.forEach((sourceId) => latestRunIds.set(`${id}/${sourceId}`, runId));
    const pending = { state: "pending", fetchedAt: getTimestamp() } as const;
    await updateAndMatch(id, (lookup) =>
      sourceIds.reduce(
        (current, sourceId) => setSourceStatus(current, sourceId, pending),
        updater(lookup),
      ),
    );
    const lookup = await lookups.getLookup(id);
    if (lookup) sourceIds.forEach((sourceId) => void runSource(lookup, sourceId, runId));
  }

  return {
    startLookup: async (request) => {
      const id = createId();
      await lookups.insertLookup(createLookup(id, request, getTimestamp()));
      await startSources(id, SOURCE_IDS);
      return id;
    },
    retrySources: (id, sourceIds) => startSources(id, sourceIds),
    refreshLookup: (id) =>
      startSources(id, SOURCE_IDS, (lookup) => ({ ...lookup, createdAt: getTimestamp() })),
    selectProduct: (id, productId) => updateAndMatch(id, (lookup) => ({ ...lookup, productId })),
    setUserName: (id, userName) =>
      startSources(id, PRODUCT_SOURCE_IDS, (lookup) => replaceUserName(lookup, userName)),
    setBarcode: (id, gtin) =>
      startSources(id, PRODUCT_SOURCE_IDS, (lookup) => replaceQueryWithBarcode(lookup, gtin)),
    setUserText: (id, text, textIndex) =>
      updateAndMatch(id, (lookup) => {
        const userTexts = [...lookup.userTexts];
        userTexts[textIndex ?? userTexts.length] = { text, enteredAt: getTimestamp() };
        return { ...lookup, userTexts };
      }),
  };
}
