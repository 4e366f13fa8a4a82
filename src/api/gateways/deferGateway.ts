import { rejectOnAbort } from "../timeouts";
import type { Gateway } from "./gateway";

/** Returns a lower-priority view of `gateway`: each request first awaits `waitForPriorityTask`. */
export function deferGateway(gateway: Gateway, waitForPriorityTask: () => Promise<void>): Gateway {
  return {
    async fetchPage(endpoint, pageNumber, options) {
      await rejectOnAbort(waitForPriorityTask(), options.signal, endpoint.name);
      return gateway.fetchPage(endpoint, pageNumber, options);
    },
  };
}
