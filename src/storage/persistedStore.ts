import { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { showFailureToast } from '@/components/toast';

import { readItem, writeItem } from './deviceStorage';

/** Raising it requires a migration of the stored values in `readState`. */
const FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  key: string;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the latest state has been written: true on success, false on failure. */
  waitUntilSaved(): Promise<boolean>;
}

function readState<State>({ key, schema, initialState }: PersistedStoreOptions<State>): State {
  const json = readItem(key);
  if (json === undefined) return initialState;
  try {
    const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), state: z.unknown() });
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).state);
  } catch {
    return initialState;
  }
}

async function writeState(key: string, state: unknown): Promise<boolean> {
  try {
    await writeItem(key, JSON.stringify({ version: FORMAT_VERSION, state }));
    return true;
  } catch {
    showFailureToast("Couldn't save. This device is out of storage.");
    return false;
  }
}

/** Creates a store that starts from the device's copy, or `initialState` if that is corrupt. */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => readState(options));
  let latestWrite = Promise.resolve(true);
  store.subscribe((state) => {
    latestWrite = writeState(options.key, state);
  });
  return { ...store, waitUntilSaved: () => latestWrite };
}
