export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** Groups `values` under each of the distinct keys that `listKeys` returns for them. */
export function groupByKeys<Value>(
  values: Iterable<Value>,
  listKeys: (value: Value) => string[],
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    new Set(listKeys(value)).forEach((key) => appendToGroup(groups, key, value));
  }
  return groups;
}

/** Returns the first of the `values` with each identity, in their order. */
export function removeDuplicates<Value>(
  values: readonly Value[],
  getIdentity: (value: Value) => unknown,
): Value[] {
  const groups = new Map<unknown, Value[]>();
  values.forEach((value) => appendToGroup(groups, getIdentity(value), value));
  return [...groups.values()].map(([value]) => value);
}
