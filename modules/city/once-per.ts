/** Works a value out on first use, and keeps it for as long as its key lives. */
export function oncePer<K extends object, V extends object>(create: (key: K) => V): (key: K) => V {
  const values = new WeakMap<K, V>();
  return (key) => {
    let value = values.get(key);
    if (!value) values.set(key, (value = create(key)));
    return value;
  };
}
