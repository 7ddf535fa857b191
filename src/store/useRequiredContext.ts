import { use, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | undefined>, contextName: string): T {
  const value = use(context);
  if (value === undefined) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
