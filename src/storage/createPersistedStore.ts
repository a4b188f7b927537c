import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { KeyValueStorage, Unsubscribe } from '../platform/device';
import { setKeyUnsaved } from './storageHealthStore';

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 5_000;

interface PersistedStoreOptions<Value> {
  key: string;
  initialValue: Value;
  /** Validates stored JSON, dropping only its invalid parts. */
  parse(stored: unknown): Value;
}

interface PersistedState<Value> {
  value: Value;
  /** `failed`: the read threw, so `value` lacks what is stored until a retry succeeds. */
  status: 'loading' | 'loaded' | 'failed';
}

type Updater<Value> = (value: Value) => Value;

interface PersistedStore<Value> {
  useStore: UseBoundStore<StoreApi<PersistedState<Value>>>;
  getValue(): Value;
  /** Resets the state and reads it from `storage`. */
  start(storage: KeyValueStorage): Unsubscribe;
  /**
   * Applies `updater` in memory at once and saves the result. If the stored
   * value has not been read yet, `updater` runs again on it after the read.
   */
  update(updater: Updater<Value>): void;
  /** Resolves after the pending read and write have succeeded or failed. */
  flush(): Promise<void>;
}

/** Creates a small stored value that a failed read never overwrites. */
export function createPersistedStore<Value>({
  key,
  initialValue,
  parse,
}: PersistedStoreOptions<Value>): PersistedStore<Value> {
  const useStore = create<PersistedState<Value>>(() => ({
    value: initialValue,
    status: 'loading',
  }));
  let activeStorage: KeyValueStorage | null = null;
  let unsavedUpdaters: Updater<Value>[] = [];
  let queue = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function readValue(storage: KeyValueStorage): Promise<Value> {
    const text = await storage.getItem(key);
    if (text === null) {
      return initialValue;
    }
    try {
      return parse(JSON.parse(text).value);
    } catch {
      await storage.setItem(`${key}.corrupt`, text);
      return initialValue;
    }
  }

  async function load(storage: KeyValueStorage): Promise<void> {
    const storedValue = await readValue(storage);
    const value = unsavedUpdaters.reduce<Value>(
      (current, updater) => updater(current),
      storedValue,
    );
    useStore.setState({ value, status: 'loaded' });
  }

  async function save(storage: KeyValueStorage): Promise<void> {
    const savedCount = unsavedUpdaters.length;
    const { value } = useStore.getState();
    await storage.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, value }),
    );
    unsavedUpdaters = unsavedUpdaters.slice(savedCount);
  }

  async function synchronize(storage: KeyValueStorage | null): Promise<void> {
    if (!storage) {
      return;
    }
    clearTimeout(retryTimer);
    try {
      if (useStore.getState().status !== 'loaded') {
        await load(storage);
      }
      if (unsavedUpdaters.length > 0) {
        await save(storage);
      }
      setKeyUnsaved(key, false);
    } catch {
      if (useStore.getState().status === 'loading') {
        useStore.setState({ status: 'failed' });
      }
      setKeyUnsaved(key, unsavedUpdaters.length > 0);
      if (activeStorage) {
        retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      }
    }
  }

  function flush(): Promise<void> {
    const storage = activeStorage;
    queue = queue.then(() => synchronize(storage));
    return queue;
  }

  return {
    useStore,
    flush,
    getValue: () => useStore.getState().value,
    start(storage) {
      activeStorage = storage;
      unsavedUpdaters = [];
      useStore.setState(useStore.getInitialState());
      flush();
      return () => {
        activeStorage = null;
        clearTimeout(retryTimer);
      };
    },
    update(updater) {
      unsavedUpdaters.push(updater);
      useStore.setState(state => ({ value: updater(state.value) }));
      flush();
    },
  };
}
