import type { Explanation, Paragraphs, TextGenerator } from "@/types/explanation";
import type { Services } from "@/types/services";

import { checkOutput } from "./checkOutput";
import type { ExplanationInput } from "./explanationInput";
import { ModelLoadError } from "./ModelLoadError";
import { createPrompt } from "./prompt";

const MAX_ATTEMPT_COUNT = 2;

export type GenerationFailure = "loadFailed" | "generationFailed" | "outputRejected";

export type GenerationResult =
  { state: "ready"; explanation: Explanation } | { state: "failed"; failure: GenerationFailure };

/** Never rejects, and returns no text that failed `checkOutput`. */
export async function generateExplanation(
  { clock, explainer, modelConfig }: Pick<Services, "clock" | "explainer" | "modelConfig">,
  { boundedFacts, language, signalsJson }: ExplanationInput,
  signal: AbortSignal,
): Promise<GenerationResult> {
  if (!modelConfig) return { state: "failed", failure: "loadFailed" };

  async function generateParagraphs(generateText: TextGenerator): Promise<Paragraphs | undefined> {
    const prompt = createPrompt(boundedFacts, language);
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      const output = await generateText(prompt);
      if (signal.aborted) throw new Error(`Generation was aborted in attempt ${attempt}`);
      const check = checkOutput(output ?? "", boundedFacts, language);
      if (check.isValid) return check.paragraphs;
    }
    return undefined;
  }

  try {
    const paragraphs = await explainer.runWithModel(generateParagraphs, signal);
    if (!paragraphs) return { state: "failed", failure: "outputRejected" };
    const modelVersion = modelConfig.version;
    const createdAt = clock.getNow().toISOString();
    return {
      state: "ready",
      explanation: { modelVersion, language, signalsJson, paragraphs, createdAt },
    };
  } catch (error) {
    const failure = error instanceof ModelLoadError ? "loadFailed" : "generationFailed";
    return { state: "failed", failure };
  }
}
