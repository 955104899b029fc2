import { type ReactElement, useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { ChipGroup } from '@shared/components/ChipGroup';
import { useToast } from '@shared/components/Toast';
import { DAY_SECONDS, formatDuration, HOUR_SECONDS } from '@shared/i18n/formatDuration';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { SanctionForm } from '../../components/SanctionForm';

const DELETION_SECONDS = [HOUR_SECONDS, DAY_SECONDS, 7 * DAY_SECONDS];

export function BanMembersScreen({ navigation, route }: ScreenProps<'BanMembers'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, users, isFromSelection } = route.params;
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const [deleteMessageSeconds, setDeleteMessageSeconds] = useState(0);

  async function banMembers(reason: string): Promise<void> {
    const body = { userIds: users.map(({ id }) => id), reason, deleteMessageSeconds };
    const { deletedMessageCount } = await http('post', '/servers/{serverId}/bans', {
      path: { serverId },
      body,
    });
    const summary = t('ban.done', { count: users.length });
    showToast(
      deletedMessageCount === 0
        ? summary
        : `${summary} · ${t('ban.deletedCount', { count: deletedMessageCount })}`,
    );
    if (isFromSelection) {
      navigation.popTo('Members', { serverId, isSelecting: false });
    } else {
      closeScreen();
    }
  }

  return (
    <SanctionForm
      serverId={serverId}
      kind="ban"
      users={users}
      submitLabel={t('ban.submit', { count: users.length })}
      onSubmit={banMembers}
    >
      <ChipGroup
        label={t('ban.deleteMessages')}
        options={[
          { label: t('ban.keepMessages'), value: 0 },
          ...DELETION_SECONDS.map(value => ({ label: formatDuration(t, value), value })),
        ]}
        value={deleteMessageSeconds}
        onChange={setDeleteMessageSeconds}
      />
    </SanctionForm>
  );
}
