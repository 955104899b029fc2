import { type Context, createContext, useContext } from 'react';

/** Creates a context and a hook that throws when the context's provider is missing. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [context, useRequiredValue];
}
