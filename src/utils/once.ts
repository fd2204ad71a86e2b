/** Builds a value on first use, once for each key. */
export function oncePer<Key extends object, Value>(build: (key: Key) => Value) {
  const built = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}
