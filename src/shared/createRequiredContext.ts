import { createContext, useContext } from 'react';

/** Returns a context's provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`The ${name} context has no provider.`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
