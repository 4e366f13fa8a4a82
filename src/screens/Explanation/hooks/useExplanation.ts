import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { isExplanationCurrent } from "@/explanation/explanationInput";
import type { ExplanationInput } from "@/explanation/explanationInput";
import { generateExplanation } from "@/explanation/generateExplanation";
import type { GenerationFailure, GenerationResult } from "@/explanation/generateExplanation";
import { useModelStatus } from "@/hooks/useModelStatus";
import type { Explanation } from "@/types/explanation";
import type { Lookup } from "@/types/lookup";
import type { Section } from "@/types/sections";

type ExplanationStatus =
  | { state: "waitingForSources" | "noSignals" | "needsModel" | "generating" }
  | { state: "failed"; failure: GenerationFailure; retryGeneration: () => void }
  | { state: "ready"; explanation: Explanation };

/** Returns the lookup's stored explanation if it is current, and otherwise generates one. */
export function useExplanation(
  { id: lookupId, explanation: stored }: Lookup,
  sections: readonly Section[],
  input: ExplanationInput,
): ExplanationStatus {
  const services = useServices();
  const { lookups, modelConfig } = services;
  const isModelReady = useModelStatus().state === "ready";
  const isPending = sections.some(({ state }) => state === "pending");
  const hasSignals = sections.some(({ signals }) => signals.length > 0);
  const isCurrent =
    stored !== undefined && isExplanationCurrent(stored, input, modelConfig?.version);
  const isObsolete = stored !== undefined && !isCurrent && !isPending;

  useEffect(() => {
    if (isObsolete) {
      void lookups.updateLookup(lookupId, (lookup) => ({ ...lookup, explanation: undefined }));
    }
  }, [isObsolete, lookupId, lookups]);

  async function generateAndStore(signal: AbortSignal): Promise<GenerationResult> {
    const result = await generateExplanation(services, input, signal);
    if (result.state === "ready") {
      const { explanation } = result;
      await lookups.updateLookup(lookupId, (lookup) => ({ ...lookup, explanation }));
    }
    return result;
  }

  // TanStack Query aborts `signal` when the screen unmounts or the key changes.
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["explanation", lookupId, input.language, input.signalsJson],
    queryFn: ({ signal }) => generateAndStore(signal),
    enabled: isModelReady && hasSignals && !isPending && !isCurrent,
    gcTime: 0,
  });

  if (isPending) return { state: "waitingForSources" };
  if (!hasSignals) return { state: "noSignals" };
  if (isCurrent) return { state: "ready", explanation: stored };
  if (!isModelReady) return { state: "needsModel" };
  if (isFetching || !result) return { state: "generating" };
  return result.state === "ready" ? result : { ...result, retryGeneration: () => void refetch() };
}
