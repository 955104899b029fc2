import { useEffect, useState } from 'react';
import { extractInviteCode } from '@features/server';
import { useDevice } from '@shared/device/DeviceContext';

export interface PendingInvite {
  code: string;
  clear: () => void;
}

/** Holds the code of an opened invite link until the user is signed in and can see it. */
export function usePendingInvite(): PendingInvite | undefined {
  const { links, crashReporter } = useDevice();
  const [pendingInvite, setPendingInvite] = useState<PendingInvite>();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = extractInviteCode(url ?? '');
      if (code !== undefined) {
        setPendingInvite({ code, clear: () => setPendingInvite(undefined) });
      }
    }
    links.getInitialUrl().then(handleUrl, (error: unknown) => crashReporter.reportError(error));
    return links.subscribe(handleUrl);
  }, [links, crashReporter]);

  return pendingInvite;
}
