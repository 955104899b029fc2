import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { SanctionForm } from '../../components/SanctionForm';
import { useFinishSanction } from '../../hooks/useFinishSanction';

export function WarnMemberScreen({ route }: ScreenProps<'WarnMember'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, user } = route.params;
  const finishSanction = useFinishSanction();

  async function warnMember(reason: string): Promise<void> {
    await http('post', '/servers/{serverId}/members/{userId}/warnings', {
      path: { serverId, userId: user.id },
      body: { reason },
    });
    finishSanction(t('warn.done', { name: user.username }));
  }

  return (
    <SanctionForm
      serverId={serverId}
      kind="warn"
      users={[user]}
      submitLabel={t('warn.submit')}
      onSubmit={warnMember}
    />
  );
}
