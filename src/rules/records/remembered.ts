/** What the map holds for the key, which is made the first time that it is asked for. */
export function remembered<Key, Value>(memory: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!memory.has(key)) memory.set(key, make());
  return memory.get(key) as Value;
}

/** A function that works out its answer for each key once. */
export function memoized<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const memory = new Map<Key, Value>();
  return (key) => remembered(memory, key, () => make(key));
}
