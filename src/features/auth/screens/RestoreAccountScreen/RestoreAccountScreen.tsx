import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasFailureCode } from '@shared/api/RequestError';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { Introduction } from '@shared/components/Introduction';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { IconTile } from '@shared/components/Tile';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSignIn } from '../../hooks/useSignIn';

export function RestoreAccountScreen({
  navigation,
  route,
}: ScreenProps<'RestoreAccount'>): ReactElement {
  const { t } = useTranslation();
  const { proof, erasesAt } = route.params;
  const restoration = useMutation({ mutationFn: useSignIn().restoreAccount });
  const illustration = <IconTile icon="account-reactivate" color="amber" size={60} />;

  // The backend restores a suspended account, but starts no session for it.
  if (hasFailureCode(restoration.error, 'account_suspended')) {
    return (
      <Screen surface="backdrop">
        <ScreenHeader />
        <ScrollContent>
          <Introduction illustration={illustration} title={t('restoreAccount.restoredTitle')}>
            {describeError(t, restoration.error)}
          </Introduction>
          <Button label={t('common.done')} onPress={() => navigation.popToTop()} className="mx-1" />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen surface="backdrop">
      <ScreenHeader />
      <ScrollContent>
        <Introduction illustration={illustration} title={t('restoreAccount.title')}>
          {t('restoreAccount.description', { date: new Date(erasesAt) })}
        </Introduction>
        <View className="gap-2.5 px-1">
          {restoration.error && <ErrorText>{describeError(t, restoration.error)}</ErrorText>}
          <Button
            label={t('restoreAccount.restore')}
            isLoading={restoration.isPending}
            onPress={() => restoration.mutate(proof)}
          />
          <Button
            variant="secondary"
            label={t('restoreAccount.decline')}
            isDisabled={restoration.isPending}
            onPress={() => navigation.popToTop()}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
