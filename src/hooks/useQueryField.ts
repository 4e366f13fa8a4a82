import { useState } from "react";

import { parseQuery } from "@/lookup/parseQuery";
import type { TypedQueryKind } from "@/lookup/parseQuery";
import type { LookupRequest } from "@/types/lookup";

import { useTranslator } from "./useTranslator";

interface QueryFieldState {
  /** Props for `TextField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** Returns the request, or undefined after revealing the field's error. */
  submitQuery: () => LookupRequest | undefined;
}

/** The state and validation of a field that takes a product name or ingredient text. */
export function useQueryField(kind: TypedQueryKind, initialValue = ""): QueryFieldState {
  const { t } = useTranslator();
  const [value, setValue] = useState(initialValue);
  const [submittedValue, setSubmittedValue] = useState<string>();
  const parsed = parseQuery(kind, value);
  // Oversized text is reported at once; other errors would interrupt typing.
  const isErrorVisible = value === submittedValue || parsed.error === "tooLong";

  return {
    fieldProps: {
      value,
      onChangeText: setValue,
      error: parsed.error && isErrorVisible ? t(`common.queryError.${parsed.error}`) : undefined,
    },
    submitQuery: () => {
      setSubmittedValue(value);
      return parsed.error ? undefined : parsed.request;
    },
  };
}
