export function byId<T extends { readonly id: string }>(things: readonly T[]): Map<string, T> {
  const index = new Map<string, T>();
  for (const thing of things) index.set(thing.id, thing);
  return index;
}
