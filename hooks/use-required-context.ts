import { use, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`The component must be rendered inside ${providerName}`);
  return value;
}
