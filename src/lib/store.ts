/** An observable value in the shape that `useSyncExternalStore` takes. */
export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
