import type { ReactElement } from 'react';
import { hasFailureCode } from '@shared/api/RequestError';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { DangerTile, StateView } from '@shared/components/StateView';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useInvitePreview, useRedeemInvite } from '../../hooks/useInvites';
import { InvitationCard, InvitationSkeleton } from './partials/InvitationCard';

export function InvitePreviewScreen({
  navigation,
  route,
}: ScreenProps<'InvitePreview'>): ReactElement {
  const { t } = useTranslation();
  const preview = useInvitePreview(route.params.code);
  const redemption = useRedeemInvite(route.params.code);
  const inviteError = [redemption.error, preview.error].find(error =>
    hasFailureCode(error, 'invite_expired', 'invite_not_found', 'invites_paused', 'banned'),
  );

  return (
    <Screen surface="backdrop">
      <ScreenHeader title={t('invitePreview.title')} />
      <OfflineBanner />
      <ScrollContent>
        {inviteError ? (
          <StateView
            illustration={<DangerTile icon="link-variant-off" />}
            title={describeError(t, inviteError)}
            description={t(
              hasFailureCode(inviteError, 'invites_paused', 'banned')
                ? 'invitePreview.askModerator'
                : 'invitePreview.askAgain',
            )}
            action={
              <Button
                isCompact
                variant="secondary"
                label={t('invitePreview.tryAnother')}
                onPress={() => navigation.popTo('JoinServer')}
              />
            }
          />
        ) : (
          <QueryView query={preview} skeleton={<InvitationSkeleton />}>
            {invitation => (
              <>
                <InvitationCard invitation={invitation} />
                {redemption.error && <ErrorText>{describeError(t, redemption.error)}</ErrorText>}
                <Button
                  label={t(invitation.isMember ? 'invitePreview.open' : 'invitePreview.join')}
                  isLoading={redemption.isPending}
                  onPress={() => redemption.mutate()}
                />
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
