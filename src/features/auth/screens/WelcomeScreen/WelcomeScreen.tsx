import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@shared/components/Screen';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { Text } from '@shared/components/Text';
import { TextField } from '@shared/components/TextField';
import { Wordmark } from '@shared/components/Wordmark';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSignIn } from '../../hooks/useSignIn';
import { createEmailSchema } from '../../input';
import { LanguageButton } from './partials/LanguageButton';
import { SessionEndBanner } from './partials/SessionEndBanner';
import { SocialSignInButtons } from './partials/SocialSignInButtons';
import { TeamIllustration } from './partials/TeamIllustration';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useSignIn();
  const form = useSubmitForm({
    schema: createEmailSchema(t),
    defaultValues: { email: '' },
    errorFields: { invalid_email: 'email' },
    onSubmit: async ({ email }) => {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen surface="backdrop">
      <View className="flex-row items-center justify-between px-5">
        <Wordmark />
        <LanguageButton />
      </View>
      <SessionEndBanner />
      <ScrollContent>
        <TeamIllustration />
        <View className="gap-2 px-1">
          <Text role="heading" variant="display" className="max-w-[280px]">
            {t('welcome.title')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {t('welcome.description')}
          </Text>
        </View>
        <View className="gap-2.5 px-1">
          <TextField
            control={form.control}
            name="email"
            label={t('welcome.email')}
            isLabelInline
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label={t('welcome.continue')} />
          <SocialSignInButtons />
          <Text variant="caption" color="textTertiary" className="py-2 text-center">
            {t('welcome.hint')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
