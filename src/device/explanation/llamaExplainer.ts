import { initLlama } from "llama.rn";
import type { LlamaContext } from "llama.rn";
import pLimit from "p-limit";

import { CONTEXT_TOKENS, MAX_OUTPUT_TOKENS } from "@/explanation/contextBudget";
import { ModelLoadError } from "@/explanation/ModelLoadError";
import type { Explainer, ExplanationPrompt } from "@/types/explanation";

/** Low, to stay close to the data; above 0, so that a second attempt differs from the first. */
const TEMPERATURE = 0.4;

export function createLlamaExplainer(modelUri: string): Explainer {
  // A load cannot be cancelled, and a phone may not have the memory for two copies of the model.
  const enqueue = pLimit(1);
  return {
    runWithModel: (task, signal) =>
      enqueue(async () => {
        if (signal.aborted) throw new Error("signal was aborted before the model was loaded");
        const context = await loadContext(modelUri);
        try {
          return await task((prompt) => generateText(context, prompt, signal));
        } finally {
          await context.release();
        }
      }),
  };
}

async function loadContext(modelUri: string): Promise<LlamaContext> {
  try {
    // Context shifting would make room by discarding the instructions.
    return await initLlama({ model: modelUri, n_ctx: CONTEXT_TOKENS, ctx_shift: false });
  } catch (error) {
    throw new ModelLoadError(error);
  }
}

async function generateText(
  context: LlamaContext,
  { instructions, signalsJson, outputSchema }: ExplanationPrompt,
  signal: AbortSignal,
): Promise<string | undefined> {
  if (signal.aborted) return undefined;

  async function stopIfAborted(): Promise<void> {
    try {
      // Typed as a promise, but on a device it returns undefined or throws synchronously.
      if (signal.aborted) await context.stopCompletion();
    } catch {
      // It throws only when the context no longer exists, so nothing is running.
    }
  }

  signal.addEventListener("abort", stopIfAborted);
  try {
    const result = await context.completion(
      {
        messages: [
          { role: "system", content: instructions },
          { role: "user", content: signalsJson },
        ],
        response_format: { type: "json_schema", json_schema: { schema: outputSchema } },
        enable_thinking: false,
        n_predict: MAX_OUTPUT_TOKENS,
        temperature: TEMPERATURE,
      },
      // Called for each token, because a stop is lost while the chat template is being applied.
      stopIfAborted,
    );
    const isIncomplete =
      result.interrupted || result.stopped_limit || result.context_full || result.truncated;
    // `content` is absent when the chat template's parser fails.
    return isIncomplete ? undefined : result.content || result.text;
  } finally {
    signal.removeEventListener("abort", stopIfAborted);
  }
}
