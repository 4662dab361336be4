import { create } from 'zustand';

interface StorageStatusState {
  failedWriteCount: number;
}

export const useStorageStatusStore = create<StorageStatusState>(() => ({ failedWriteCount: 0 }));

export function reportFailedWrite(): void {
  useStorageStatusStore.setState(({ failedWriteCount }) => ({ failedWriteCount: failedWriteCount + 1 }));
}
