import { getStatusValues } from "@/explanation/modelStatus";

import { useModelStatus } from "./useModelStatus";
import { useTranslator } from "./useTranslator";

/** Returns the model's status in one line, such as "Ready · 480 MB". */
export function useModelSummary(): string {
  const { t } = useTranslator();
  const status = useModelStatus();
  return t(`explanation.model.${status.state}.summary`, { replace: getStatusValues(status) });
}
