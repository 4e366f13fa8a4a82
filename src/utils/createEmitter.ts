export interface Emitter<TEvent> {
  emit: (event: TEvent) => void;
  /** Returns a function that removes the listener. */
  subscribe: (listener: (event: TEvent) => void) => () => void;
}

export function createEmitter<TEvent = void>(): Emitter<TEvent> {
  const listeners = new Set<(event: TEvent) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
