import type { ProviderRow } from "./sampleRows";

const HACCP_OPERATION = "getCertImgListServiceV3";

/** The row field that each filter searches. Both gateways ignore any other filter. */
const FILTER_FIELDS: Record<string, string> = {
  BAR_CD: "BAR_CD",
  PRDLST_NM: "PRDLST_NM",
  PRDLST_REPORT_NO: "PRDLST_REPORT_NO",
  prdlstNm: "prdlstNm",
  prdlstReportNo: "prdlstReportNo",
  brcd_no: "BRCD_NO",
  prdct_nm: "PRDCT_NM",
};

export interface ProviderRequest {
  gateway: "mfds" | "dataPortal";
  /** The service ID or operation name. */
  endpointName: string;
  apiKey?: string;
  filters: Record<string, string | undefined>;
  /** Zero-based; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

function parsePairs(text: string): Record<string, string | undefined> {
  const pairs = text === "" ? [] : text.split("&");
  return Object.fromEntries(pairs.map((pair) => pair.split("=").map(decodeURIComponent)));
}

/** `url` is a path and query string, without the origin. */
export function parseProviderRequest(url: string): ProviderRequest {
  const [path = "", queryString = ""] = url.split("?");
  const segments = path.split("/").slice(1);

  if (segments[0] === "api") {
    const [, apiKey = "", endpointName = "", , firstRow, lastRow, filterText = ""] = segments;
    return {
      gateway: "mfds",
      endpointName,
      apiKey: decodeURIComponent(apiKey),
      filters: parsePairs(filterText),
      startIndex: Number(firstRow) - 1,
      endIndex: Number(lastRow),
    };
  }

  const { serviceKey, pageNo, numOfRows, ...filters } = parsePairs(queryString);
  return {
    gateway: "dataPortal",
    endpointName: segments.at(-1) ?? "",
    apiKey: serviceKey,
    filters,
    startIndex: (Number(pageNo) - 1) * Number(numOfRows),
    endIndex: Number(pageNo) * Number(numOfRows),
  };
}

export function filterRows(rows: ProviderRow[], { filters }: ProviderRequest): ProviderRow[] {
  return rows.filter((row) =>
    Object.entries(filters).every(([filterName, value = ""]) => {
      const fieldName = FILTER_FIELDS[filterName];
      return !fieldName || row[fieldName]?.toLowerCase().includes(value.toLowerCase());
    }),
  );
}

/** Returns the requested page of `rows` in the endpoint's success envelope. */
export function createPageBody(rows: unknown[], request: ProviderRequest): object {
  const { gateway, endpointName, startIndex, endIndex } = request;
  const pageRows = rows.slice(startIndex, endIndex);

  if (gateway === "mfds") {
    const content =
      pageRows.length > 0
        ? { total_count: String(rows.length), row: pageRows, RESULT: { CODE: "INFO-000" } }
        : { total_count: "0", RESULT: { CODE: "INFO-200" } };
    return { [endpointName]: content };
  }
  if (endpointName === HACCP_OPERATION) {
    return {
      header: { resultCode: "OK", resultMessage: "success" },
      body: { totalCount: String(rows.length), items: pageRows.map((item) => ({ item })) },
    };
  }
  return {
    header: { resultCode: "00", resultMsg: "NORMAL SERVICE." },
    body: { totalCount: rows.length, ...(rows.length > 0 && { items: pageRows }) },
  };
}
