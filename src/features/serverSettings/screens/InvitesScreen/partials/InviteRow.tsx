import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { IconButton } from '@shared/components/IconButton';
import { UserCard } from '@shared/components/UserCard';
import { useCopyText } from '@shared/hooks/useCopyText';
import { describeInviteLimits } from '@shared/i18n/describeInviteLimits';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';

interface InviteRowProps {
  invite: Schemas['Invite'];
  onRevoke: () => Promise<void>;
}

export function InviteRow({ invite, onRevoke }: InviteRowProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { code, creator } = invite;
  return (
    <UserCard
      user={creator}
      title={code}
      description={t('invites.usage', { name: getDisplayName(t, creator), count: invite.uses })}
      caption={describeInviteLimits(t, invite)}
      trailing={
        <View className="-me-2 flex-row">
          <IconButton
            icon="content-copy"
            color="textSecondary"
            label={t('invites.copy', { code })}
            onPress={() => copyText(invite.url)}
          />
          <ConfirmedAction
            icon="link-variant-off"
            title={t('invites.revokeTitle')}
            description={t('invites.revokeDescription')}
            confirmLabel={t('invites.revokeConfirm')}
            perform={onRevoke}
          >
            {askConfirmation => (
              <IconButton
                icon="link-variant-off"
                color="danger"
                label={t('invites.revoke', { code })}
                onPress={askConfirmation}
              />
            )}
          </ConfirmedAction>
        </View>
      }
    />
  );
}
