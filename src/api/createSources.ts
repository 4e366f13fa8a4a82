import type { AxiosAdapter } from "axios";

import { importBlockEntrySchema, recallEntrySchema } from "@/types/records";
import type { Clock, KeyValueStorage, NetworkMonitor } from "@/types/services";
import type { Sources } from "@/types/sources";

import { IMPORT_BLOCK_ENDPOINT, RECALL_ENDPOINT } from "./endpoints";
import { createDataPortalGateway } from "./gateways/dataPortalGateway";
import { deferGateway } from "./gateways/deferGateway";
import { createMfdsGateway } from "./gateways/mfdsGateway";
import { createListSource } from "./lists/listSource";
import { createListStore } from "./lists/listStore";
import { createProductClient } from "./products/productClient";
import { createProductInfoFinder } from "./products/productInfoFinder";
import { createRawMaterialFinder } from "./products/rawMaterialFinder";
import { DEFAULT_TIMEOUTS } from "./timeouts";
import type { SourceTimeouts } from "./timeouts";

/** The base URLs are origins, and the keys are not percent-encoded. */
export interface SourceConfig {
  mfdsApiKey?: string;
  mfdsBaseUrl: string;
  dataPortalApiKey?: string;
  dataPortalBaseUrl: string;
}

interface SourcesOptions {
  config: SourceConfig;
  storage: KeyValueStorage;
  clock: Clock;
  network: NetworkMonitor;
  adapter?: AxiosAdapter;
  timeouts?: SourceTimeouts;
}

export function createSources({
  config,
  storage,
  clock,
  network,
  adapter,
  timeouts = DEFAULT_TIMEOUTS,
}: SourcesOptions): Sources {
  const sharedOptions = { clock, network, timeouts };
  const mfdsGateway = createMfdsGateway(
    { baseUrl: config.mfdsBaseUrl, apiKey: config.mfdsApiKey, adapter },
    timeouts.retryDelayMs,
  );
  const dataPortalGateway = createDataPortalGateway({
    baseUrl: config.dataPortalBaseUrl,
    apiKey: config.dataPortalApiKey,
    adapter,
  });

  const recall = createListSource({
    ...sharedOptions,
    gateway: mfdsGateway,
    endpoint: RECALL_ENDPOINT,
    store: createListStore(storage, "lists/recall", recallEntrySchema),
  });
  const importBlock = createListSource({
    ...sharedOptions,
    gateway: dataPortalGateway,
    endpoint: IMPORT_BLOCK_ENDPOINT,
    store: createListStore(storage, "lists/importBlock", importBlockEntrySchema),
  });
  const productInfo = createProductClient({
    ...sharedOptions,
    sourceId: "productInfo",
    finder: createProductInfoFinder(dataPortalGateway, clock),
  });
  // The recall list goes first in the MFDS queue, so that a slow product request never delays it.
  const deferredMfdsGateway = deferGateway(mfdsGateway, recall.waitForRefresh);
  const rawMaterial = createProductClient({
    ...sharedOptions,
    sourceId: "rawMaterial",
    finder: createRawMaterialFinder(deferredMfdsGateway, dataPortalGateway),
  });

  return {
    clients: { productInfo, rawMaterial, recall, importBlock },
    lists: { recall, importBlock },
  };
}
