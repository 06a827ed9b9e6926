// An immutable map that is split by key, so that setting an entry copies one small shard. With a
// plain object, each keystroke would copy an entry for each of the project's 5,000 nodes.

const SHARD_COUNT = 64;

type Shard<Value> = Map<string, Value | undefined>;
export type ShardedMap<Value> = readonly (Shard<Value> | undefined)[];

export const EMPTY_SHARDED_MAP: ShardedMap<never> = [];

/** Keys are UUIDs, whose last two hexadecimal digits are evenly distributed. */
function getShardIndex(key: string): number {
  return (key.charCodeAt(key.length - 2) * 11 + key.charCodeAt(key.length - 1) || 0) % SHARD_COUNT;
}

export function getMapValue<Value>(map: ShardedMap<Value>, key: string): Value | undefined {
  return map[getShardIndex(key)]?.get(key);
}

export function setMapValues<Value>(
  map: ShardedMap<Value>,
  entries: Iterable<readonly [string, Value | undefined]>,
): ShardedMap<Value> {
  const shards = [...map];
  for (const [key, value] of entries) {
    const index = getShardIndex(key);
    const isCopied = shards[index] !== map[index];
    const shard = (isCopied && shards[index]) || new Map(map[index]);
    shards[index] = shard.set(key, value);
  }
  return shards;
}

/** The keys whose values differ. Compares entries only within the shards that were copied. */
export function getChangedKeys<Value>(left: ShardedMap<Value>, right: ShardedMap<Value>): string[] {
  const changedKeys: string[] = [];
  for (let index = 0; index < SHARD_COUNT; index += 1) {
    const leftShard = left[index];
    const rightShard = right[index];
    if (leftShard === rightShard) continue;
    rightShard?.forEach((value, key) => {
      if (leftShard?.get(key) !== value) changedKeys.push(key);
    });
    leftShard?.forEach((value, key) => {
      if (value !== undefined && !rightShard?.has(key)) changedKeys.push(key);
    });
  }
  return changedKeys;
}
