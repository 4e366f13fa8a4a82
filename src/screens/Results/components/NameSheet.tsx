import type { ReactElement } from "react";

import { FormButtons } from "@/components/forms/FormButtons";
import { QueryField } from "@/components/forms/QueryField";
import { Sheet } from "@/components/layout/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useQueryField } from "@/hooks/useQueryField";
import { useTranslator } from "@/hooks/useTranslator";
import { getTypedNames } from "@/lookup/matchLists";
import type { Lookup } from "@/types/lookup";

interface NameSheetProps {
  lookup: Lookup;
  onClose: () => void;
}

export function NameSheet({ lookup, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslator();
  return (
    <Sheet
      title={t("results.nameSheet.title")}
      description={t("results.nameSheet.description")}
      onClose={onClose}
    >
      <NameForm lookup={lookup} onClose={onClose} />
    </Sheet>
  );
}

function NameForm({ lookup, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslator();
  const { lookupRunner } = useServices();
  const { fieldProps, submitQuery } = useQueryField("name", getTypedNames(lookup).at(-1));

  function submitName(): void {
    const request = submitQuery();
    if (!request) return;
    if (request.kind === "barcode") void lookupRunner.setBarcode(lookup.id, request.query);
    else void lookupRunner.setUserName(lookup.id, request.query);
    onClose();
  }

  return (
    <>
      <QueryField kind="name" {...fieldProps} onSubmitEditing={submitName} />
      <FormButtons submitLabel={t("common.lookUp")} onSubmit={submitName} onCancel={onClose} />
    </>
  );
}
