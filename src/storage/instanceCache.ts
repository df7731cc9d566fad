const DEVICE_OWNER = 'device';

const instanceMaps: Map<string, unknown>[] = [];

/** Returns a getter that calls `create` once per account, at first use. */
export function memoizeByAccount<Instance>(
  create: (did: string) => Instance,
): (did: string) => Instance {
  const instances = new Map<string, Instance>();
  instanceMaps.push(instances);

  return (did) => {
    const instance = instances.get(did) ?? create(did);
    instances.set(did, instance);
    return instance;
  };
}

/** Returns a getter that calls `create` once, at first use: after the device storage has loaded. */
export function memoizeByDevice<Instance>(create: () => Instance): () => Instance {
  const getInstance = memoizeByAccount(create);
  return () => getInstance(DEVICE_OWNER);
}

/** Drops the instances of the account `did`, or all instances if it is omitted. */
export function clearInstances(did?: string): void {
  for (const instances of instanceMaps) {
    if (did) instances.delete(did);
    else instances.clear();
  }
}
