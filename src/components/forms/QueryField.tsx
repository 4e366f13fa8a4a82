import type { ReactElement } from "react";

import { MAX_QUERY_LENGTH } from "@/constants/limits";
import { useTranslator } from "@/hooks/useTranslator";
import type { TypedQueryKind } from "@/lookup/parseQuery";

import { TextField } from "./TextField";
import type { TextFieldProps } from "./TextField";

interface QueryFieldProps extends Omit<TextFieldProps, "label"> {
  kind: TypedQueryKind;
}

/** The field for a product name or for ingredient text. `useQueryField` holds its state. */
export function QueryField({ kind, ...fieldProps }: QueryFieldProps): ReactElement {
  const { t } = useTranslator();
  const isName = kind === "name";
  return (
    <TextField
      label={t(`home.type.label.${kind}`)}
      placeholder={t(`home.type.placeholder.${kind}`)}
      multiline={!isName}
      lengthLimit={isName ? undefined : MAX_QUERY_LENGTH}
      enterKeyHint={isName ? "search" : undefined}
      {...fieldProps}
    />
  );
}
