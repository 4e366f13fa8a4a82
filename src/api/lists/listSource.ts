import type { Clock, NetworkMonitor } from "@/types/services";
import type { CachedList, ListCache, SourceClient, SourceResult } from "@/types/sources";
import { isStale } from "@/utils/isStale";

import { fetchRecords } from "../gateways/fetchRecords";
import type { Endpoint, Gateway } from "../gateways/gateway";
import { SourceError, toFailureStatus } from "../SourceError";
import { rejectOnAbort, runWithTimeout } from "../timeouts";
import type { SourceTimeouts } from "../timeouts";
import type { ListStore } from "./listStore";

interface ListSourceOptions<TEntry> {
  gateway: Gateway;
  endpoint: Endpoint<TEntry>;
  store: ListStore<TEntry>;
  clock: Clock;
  network: NetworkMonitor;
  timeouts: SourceTimeouts;
}

interface ListSource<TEntry> extends SourceClient<TEntry>, ListCache<TEntry> {
  /** Waits for a refresh that is running or starts in this tick. Starts none; never rejects. */
  waitForRefresh: () => Promise<void>;
}

/** A source that downloads its whole list and answers every query with it. */
export function createListSource<TEntry>({
  gateway,
  endpoint,
  store,
  clock,
  network,
  timeouts,
}: ListSourceOptions<TEntry>): ListSource<TEntry> {
  let activeRefresh: { list: Promise<CachedList<TEntry>>; controller: AbortController } | undefined;

  async function loadFreshList(signal: AbortSignal): Promise<CachedList<TEntry>> {
    const cachedList = await store.readList();
    if (cachedList && !isStale(cachedList.fetchedAt, clock.getNow())) return cachedList;

    const { records, error } = await fetchRecords(gateway, endpoint, { signal });
    if (error) throw error;
    if (records.length === 0) throw new SourceError(`${endpoint.name} returned an empty list`);
    if (signal.aborted) throw new SourceError(`${endpoint.name} download was aborted`);

    return store.writeList({ entries: records, fetchedAt: clock.getNow().toISOString() });
  }

  /** Concurrent callers share one refresh. */
  function refreshList(): Promise<CachedList<TEntry>> {
    if (activeRefresh) return activeRefresh.list;
    const controller = new AbortController();
    const list = runWithTimeout(timeouts.downloadMs, loadFreshList, controller).finally(() => {
      if (activeRefresh?.controller === controller) activeRefresh = undefined;
    });
    activeRefresh = { list, controller };
    return list;
  }

  async function readOfflineList(): Promise<CachedList<TEntry>> {
    const cachedList = await store.readList();
    if (!cachedList) throw new SourceError(`${endpoint.name} has no cached list`, "offline");
    return cachedList;
  }

  async function queryList(signal: AbortSignal): Promise<SourceResult<TEntry>> {
    const { isOnline } = network.getState();
    try {
      const list = isOnline ? refreshList() : readOfflineList();
      const { entries, fetchedAt } = await rejectOnAbort(list, signal, endpoint.name);
      return { state: "ok", reason: isOnline ? undefined : "offline", records: entries, fetchedAt };
    } catch (error) {
      return {
        ...toFailureStatus(error),
        records: store.getLoadedList()?.entries ?? [],
        fetchedAt: clock.getNow().toISOString(),
      };
    }
  }

  return {
    query: () => runWithTimeout(timeouts.queryMs, queryList),
    readList: store.readList,
    async refreshStaleList() {
      // The next query repeats a failed download and reports its error.
      if (network.getState().isOnline) await refreshList().catch(() => undefined);
    },
    deleteList() {
      activeRefresh?.controller.abort();
      activeRefresh = undefined;
      return store.deleteList();
    },
    async waitForRefresh() {
      // Yields once, so that a query made later in the same tick has set activeRefresh.
      await Promise.resolve();
      await activeRefresh?.list.catch(() => undefined);
    },
  };
}
