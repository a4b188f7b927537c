import { create } from 'zustand';

interface StorageHealthState {
  /** Storage keys whose latest changes exist only in memory. */
  unsavedKeys: string[];
}

export const useStorageHealthStore = create<StorageHealthState>(() => ({
  unsavedKeys: [],
}));

export function setKeyUnsaved(key: string, isUnsaved: boolean): void {
  const { unsavedKeys } = useStorageHealthStore.getState();
  if (unsavedKeys.includes(key) !== isUnsaved) {
    useStorageHealthStore.setState({
      unsavedKeys: isUnsaved
        ? [...unsavedKeys, key]
        : unsavedKeys.filter(unsavedKey => unsavedKey !== key),
    });
  }
}
