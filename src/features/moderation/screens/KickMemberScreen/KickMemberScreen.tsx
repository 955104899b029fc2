import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { SanctionForm } from '../../components/SanctionForm';
import { useFinishSanction } from '../../hooks/useFinishSanction';

export function KickMemberScreen({ route }: ScreenProps<'KickMember'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, user } = route.params;
  const finishSanction = useFinishSanction();

  async function kickMember(reason: string): Promise<void> {
    await http('post', '/servers/{serverId}/members/{userId}/kick', {
      path: { serverId, userId: user.id },
      body: { reason },
    });
    finishSanction(t('kick.done', { name: user.username }));
  }

  return (
    <SanctionForm
      serverId={serverId}
      kind="kick"
      users={[user]}
      submitLabel={t('kick.submit', { name: user.username })}
      onSubmit={kickMember}
    />
  );
}
