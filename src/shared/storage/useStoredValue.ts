import { useCallback, useSyncExternalStore } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import type { StoredFormat } from './StoredFormat';

/** State of the signed-in account that survives a restart. Setting `undefined` removes it. */
export function useStoredValue<Value>(
  format: StoredFormat<Value>,
  id = '',
): [Value | undefined, (value: Value | undefined) => void] {
  const { storage } = useAccountScope();
  const { crashReporter } = useDevice();
  const value = useSyncExternalStore(storage.subscribe, () => storage.read(format, id));

  const setValue = useCallback(
    (nextValue: Value | undefined) => {
      const write =
        nextValue === undefined ? storage.remove(format, id) : storage.write(format, nextValue, id);
      write.catch((error: unknown) => {
        crashReporter.reportError(error);
      });
    },
    [storage, crashReporter, format, id],
  );

  return [value, setValue];
}
