import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ButtonRow } from '@shared/components/ButtonRow';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useCopyText } from '@shared/hooks/useCopyText';
import { describeInviteLimits } from '@shared/i18n/describeInviteLimits';
import { useTranslation } from '@shared/i18n/useTranslation';

interface InviteLinkProps {
  invite: Schemas['Invite'];
  serverName: string;
}

export function InviteLink({ invite, serverName }: InviteLinkProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const copyText = useCopyText();
  const showToast = useToast();

  function shareLink(): void {
    device
      .shareText(t('invitePeople.shareText', { name: serverName, url: invite.url }))
      .catch(() => showToast(t('invitePeople.shareFailed'), 'error'));
  }

  return (
    <>
      <View className="items-center gap-1.5 rounded-card border-2 border-primary bg-primaryContainer p-5">
        <Text variant="overline" color="primary">
          {t('invitePeople.ready')}
        </Text>
        <Text selectable variant="display" style={{ letterSpacing: 3 }}>
          {invite.code}
        </Text>
        <Text selectable variant="label" className="max-w-full text-center">
          {invite.url}
        </Text>
        <Text variant="bodySmall" color="textSecondary" className="text-center">
          {describeInviteLimits(t, invite)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          isInRow
          variant="secondary"
          icon="content-copy"
          label={t('invitePeople.copy')}
          onPress={() => copyText(invite.url)}
        />
        <Button isInRow icon="share-variant" label={t('invitePeople.share')} onPress={shareLink} />
      </ButtonRow>
    </>
  );
}
