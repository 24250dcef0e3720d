import { type Context, createContext, use } from 'react';

/** A context with no default, and a hook that insists on its provider. */
export function requiredContext<Value>(
  name: string
): readonly [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequired(): Value {
    const value = use(context);
    if (value === null) throw new Error(`No provider of ${name}`);
    return value;
  }
  return [context, useRequired];
}
