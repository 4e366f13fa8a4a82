/** Caches the result of `compute` for each object. The objects are treated as immutable. */
export function memoizeByInstance<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const output = cache.get(input) ?? compute(input);
    cache.set(input, output);
    return output;
  };
}

/** Defers `compute` to the first call, which keeps index building out of the app's launch. */
export function memoizeOnce<Output>(compute: () => Output): () => Output {
  let output: Output | undefined;
  return () => (output ??= compute());
}
