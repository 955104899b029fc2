import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ButtonRow } from '@shared/components/ButtonRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface MemberEditButtonsProps {
  serverId: string;
  member: Schemas['Member'];
  /** Called before another screen opens. */
  onLeave: () => void;
}

export function MemberEditButtons({
  serverId,
  member: { user, nickname, actions },
  onLeave,
}: MemberEditButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canManageRoles = actions.includes('manageRoles');
  const canSetNickname = actions.includes('setNickname');
  if (!canManageRoles && !canSetNickname) {
    return null;
  }
  return (
    <ButtonRow>
      {canManageRoles && (
        <Button
          isInRow
          isCompact
          variant="secondary"
          icon="tag-multiple-outline"
          label={t('member.editRoles')}
          onPress={() => {
            onLeave();
            navigation.navigate('MemberRoles', { serverId, user });
          }}
        />
      )}
      {canSetNickname && (
        <Button
          isInRow
          isCompact
          variant="secondary"
          icon="pencil-outline"
          label={t('member.nickname')}
          onPress={() => {
            onLeave();
            navigation.navigate('Nickname', { serverId, user, nickname });
          }}
        />
      )}
    </ButtonRow>
  );
}
