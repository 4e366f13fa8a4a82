import { z } from "zod";

import { timestampSchema } from "./common";
import type { Language, Unsubscribe } from "./common";
import { SIGNAL_CATEGORIES } from "./signals";

export const paragraphsSchema = z.partialRecord(z.enum(SIGNAL_CATEGORIES), z.string().trim());
export type Paragraphs = z.infer<typeof paragraphsSchema>;

export const explanationSchema = z.object({
  modelVersion: z.string(),
  language: z.enum(["en", "ko"]),
  /** Every signal at generation time, including those that did not fit the model's context. */
  signalsJson: z.string(),
  paragraphs: paragraphsSchema,
  createdAt: timestampSchema,
});
export type Explanation = z.infer<typeof explanationSchema>;

export interface ModelConfig {
  url: string;
  version: string;
  sizeBytes: number;
  sha256: string;
}

export type ModelState =
  | "restoring"
  | "notConfigured"
  | "absent"
  // The next two are `absent`, with the cause that was found at launch.
  | "missing"
  | "outdated"
  | "waitingForWifi"
  | "waitingForNetwork"
  | "downloading"
  | "interrupted"
  | "verifying"
  | "corrupt"
  | "notEnoughStorage"
  | "ready";

export interface ModelStatus {
  state: ModelState;
  /** 0 when no model is configured. */
  sizeBytes: number;
  downloadedBytes: number;
  wifiOnly: boolean;
}

export interface TransferRequest {
  url: string;
  /** From the last paused transfer. */
  resumeData: string | undefined;
  /** `downloadedBytes` counts from the start of the file, in a resumed transfer too. */
  onProgress: (downloadedBytes: number) => void;
}

export interface TransferResult {
  state: "completed" | "paused" | "failed";
  /** Set by a pause on a platform that cannot resume from the partial file alone. */
  resumeData?: string;
}

/** One HTTP request that writes to the partial file. */
export interface ModelTransfer {
  /** Never rejects. After `cancelTransfer` it may stay pending. */
  result: Promise<TransferResult>;
  /** Idempotent. */
  pauseTransfer(): void;
  cancelTransfer(): void;
}

/** A download goes to the `partial` file, which becomes the `model` file once it is verified. */
export type ModelFileKind = "partial" | "model";

export interface ModelFiles {
  getFreeBytes(): Promise<number>;
  /** Returns 0 for a missing file. */
  getFileSize(kind: ModelFileKind): Promise<number>;
  /** Continues from the bytes already received, as far as the platform and the server allow. */
  startTransfer(request: TransferRequest): ModelTransfer;
  /** Returns the SHA-256 in lower-case hexadecimal. */
  hashPartialFile(): Promise<string>;
  /** Renames the partial file to the model file. */
  installPartialFile(): Promise<void>;
  deleteFiles(): Promise<void>;
}

/** Reports when the system is about to stop running the app's JavaScript. */
export interface SuspensionMonitor {
  isSuspended(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface ExplanationPrompt {
  language: Language;
  instructions: string;
  /** All that the model learns about a lookup. */
  signalsJson: string;
  outputSchema: object;
}

/** Resolves to undefined when generation stopped before the end of the output. */
export type TextGenerator = (prompt: ExplanationPrompt) => Promise<string | undefined>;

export interface Explainer {
  /**
   * Loads the model, runs `task` and releases the model. Rejects with `ModelLoadError` when the
   * model does not load. Aborting `signal` stops generation.
   */
  runWithModel<TResult>(
    task: (generateText: TextGenerator) => Promise<TResult>,
    signal: AbortSignal,
  ): Promise<TResult>;
}

export interface ExplanationServices {
  /** Undefined when the release configuration names no model. */
  modelConfig: ModelConfig | undefined;
  modelFiles: ModelFiles;
  suspension: SuspensionMonitor;
  explainer: Explainer;
}
