import { type ReactElement, useState } from 'react';
import { MemberList } from '@features/member';
import { ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { useToast } from '@shared/components/Toast';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';

export function TransferServerScreen({ route }: ScreenProps<'TransferServer'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId } = route.params;
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const [newOwner, setNewOwner] = useState<Schemas['User'] | null>(null);
  const transfer = useAction(async ({ id, username }: Schemas['User']) => {
    cache.store(
      await http('put', '/servers/{serverId}/owner', { path: { serverId }, body: { userId: id } }),
    );
    showToast(t('transfer.done', { name: username }));
    closeScreen();
  });

  return (
    <ServerScreen serverId={serverId} title={t('transfer.title')} subtitle={t('transfer.subtitle')}>
      {server => (
        <>
          <MemberList
            server={server}
            initialSort="oldest"
            canSelect={({ actions }) => actions.includes('transferOwnership')}
            onSelect={({ user }) => setNewOwner(user)}
          />
          {newOwner && (
            <ConfirmDialog
              icon="crown"
              title={t('transfer.confirmTitle', { name: newOwner.username })}
              description={t('transfer.confirmDescription')}
              confirmLabel={t('transfer.confirm')}
              onConfirm={() => {
                transfer.mutate(newOwner);
                setNewOwner(null);
              }}
              onCancel={() => setNewOwner(null)}
            />
          )}
        </>
      )}
    </ServerScreen>
  );
}
