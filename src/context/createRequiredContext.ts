import { createContext, type Provider, useContext } from 'react';

/** Creates a context without a default value, as its provider and a hook that throws outside it. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`Context ${name} has no provider above this component`);
    }
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
