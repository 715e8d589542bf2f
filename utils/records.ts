export function omitKey<T>(record: Record<string, T>, omittedKey: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
