import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';

const selectedServerFormat: StoredFormat<string> = { name: 'selected-server', migrations: [] };

export function useSelectedServerId(): [string | undefined, (serverId: string) => void] {
  return useStoredValue(selectedServerFormat);
}
