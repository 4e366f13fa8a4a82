import { SourceError } from "../SourceError";
import { parseDataPortalEnvelope } from "../validators/dataPortalEnvelope";
import type { Gateway, GatewayConfig } from "./gateway";
import { sendRequest } from "./sendRequest";

/** apis.data.go.kr, which allows parallel requests. `apiKey` is the decoded form of the key. */
export function createDataPortalGateway({ baseUrl, apiKey, adapter }: GatewayConfig): Gateway {
  return {
    async fetchPage({ name, path, params, pageSize }, pageNumber, { filter, signal }) {
      if (!apiKey) throw new SourceError(`${name} requires dataPortalApiKey`, "notConfigured");

      const response = await sendRequest(name, {
        baseURL: baseUrl,
        url: path,
        params: {
          serviceKey: apiKey,
          pageNo: pageNumber,
          numOfRows: pageSize,
          ...params,
          ...(filter && { [filter.name]: filter.value }),
        },
        // The default encoder writes a space as "+", which only a form decoder reads as a space.
        paramsSerializer: { encode: encodeURIComponent },
        adapter,
        signal,
      });
      const { rows, totalCount } = parseDataPortalEnvelope(name, response);
      return {
        rows,
        hasNextPage: pageNumber * pageSize < totalCount,
        minTotalRowCount: totalCount,
      };
    },
  };
}
