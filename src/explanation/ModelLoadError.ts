/** The runtime could not load the model file, usually for lack of memory. */
export class ModelLoadError extends Error {
  constructor(cause: unknown) {
    super(`The model did not load: ${String(cause)}`, { cause });
    this.name = "ModelLoadError";
  }
}
