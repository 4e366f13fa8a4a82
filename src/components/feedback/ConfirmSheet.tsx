import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { useTranslator } from "@/hooks/useTranslator";

interface ConfirmSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before an irreversible action. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslator();

  function confirmAndClose(): void {
    onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Button variant="destructive" label={confirmLabel} onPress={confirmAndClose} />
      <Button variant="secondary" label={t("common.cancel")} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
