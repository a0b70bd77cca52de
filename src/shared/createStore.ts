import { useSyncExternalStore } from 'react';

export type Store<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
};

/** A value that code outside React can set and components can read with `useStore`. */
export function createStore<Value>(initialValue: Value): Store<Value> {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
