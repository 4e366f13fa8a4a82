import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { Lookup } from "@/types/lookup";

export function HistoryMenu({ lookups }: { lookups: readonly Lookup[] }): ReactElement {
  const { t } = useTranslator();
  const repository = useServices().lookups;
  const [openSheet, setOpenSheet] = useState<"menu" | "confirmation">();
  const { mutate: deleteLookups } = useMutation({ mutationFn: repository.deleteLookups });
  const unsavedLookups = lookups.filter(({ saved }) => !saved);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function clearLookups(targets: readonly Lookup[]): void {
    deleteLookups(targets.map(({ id }) => id));
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t("history.menu")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <Sheet title={t("history.menu")} description={t("history.retention")} onClose={closeSheet}>
          <ListGroup>
            <ListRow
              isDestructive
              icon="trash-can-outline"
              title={t("history.clearAll")}
              onPress={() => setOpenSheet("confirmation")}
            />
          </ListGroup>
        </Sheet>
      )}
      {openSheet === "confirmation" && (
        <Sheet
          title={t("history.clear.title")}
          description={t("history.clear.description")}
          onClose={closeSheet}
        >
          {unsavedLookups.length > 0 && (
            <Button
              variant="destructive"
              label={t("history.clear.unsaved", { lookupCount: unsavedLookups.length })}
              onPress={() => clearLookups(unsavedLookups)}
            />
          )}
          {unsavedLookups.length < lookups.length && (
            <Button
              variant="destructiveTint"
              label={t("history.clear.everything", { lookupCount: lookups.length })}
              onPress={() => clearLookups(lookups)}
            />
          )}
          <Button variant="secondary" label={t("common.cancel")} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
