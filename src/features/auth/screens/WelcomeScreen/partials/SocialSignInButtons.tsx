import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBackendConfig } from '@shared/api/useBackendConfig';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import type { IconName } from '@shared/components/Icon';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSocialSignIn } from '../../../hooks/useSocialSignIn';

/** The keys are provider ids, which the backend's operator chooses. */
const providerIcons: Partial<Record<string, IconName>> = {
  apple: 'apple',
  google: 'google',
  microsoft: 'microsoft',
  twitch: 'twitch',
};

/** One button for each provider that the backend has configured. */
export function SocialSignInButtons(): ReactElement {
  const { t } = useTranslation();
  const providers = useBackendConfig()?.signInProviders ?? [];
  const { start, pendingProviderId, error } = useSocialSignIn();
  return (
    <>
      {providers.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {providers.map(({ id, name }) => (
            <Button
              key={id}
              variant="secondary"
              icon={providerIcons[id] ?? 'shield-account'}
              label={providers.length === 1 ? t('welcome.continueWith', { name }) : name}
              isLoading={id === pendingProviderId}
              isDisabled={pendingProviderId !== undefined && id !== pendingProviderId}
              onPress={() => start(id)}
              className="grow basis-2/5"
            />
          ))}
        </View>
      )}
      {error && <ErrorText>{describeError(t, error)}</ErrorText>}
    </>
  );
}
