/** A pure function that keeps its results. It starts afresh when it holds `most` of them. */
export function remembered<Key, Value>(
  most: number,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const results = new Map<Key, Value>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= most) results.clear();
      results.set(key, (result = compute(key)));
    }
    return result;
  };
}
