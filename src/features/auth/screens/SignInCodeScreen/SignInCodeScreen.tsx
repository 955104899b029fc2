import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Introduction } from '@shared/components/Introduction';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { IconTile } from '@shared/components/Tile';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { fonts } from '@shared/theme/tokens';
import { useSignIn } from '../../hooks/useSignIn';
import { CODE_LENGTH, codeSchema } from '../../input';
import { CodeField } from './partials/CodeField';
import { ResendButton } from './partials/ResendButton';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn } = useSignIn();
  const form = useSubmitForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    errorFields: { code_incorrect: 'code', code_expired: 'code' },
    onSubmit: ({ code }) => signIn({ email, code }),
  });
  const code = useWatch({ control: form.control, name: 'code' });

  return (
    <Screen surface="backdrop">
      <ScreenHeader />
      <ScrollContent>
        <Introduction
          illustration={<IconTile icon="email-fast" color="blue" size={60} />}
          title={t('signInCode.title')}
        >
          {t('signInCode.description')}
          {'\n'}
          <Text variant="bodyLarge" style={{ fontFamily: fonts.bodySemiBold }}>
            {email}
          </Text>
        </Introduction>
        <View className="gap-2 px-1">
          <CodeField control={form.control} onComplete={form.submit} />
          <View className="mb-3 flex-row flex-wrap items-center justify-between gap-x-4">
            <ResendButton email={email} onResent={() => form.setValue('code', '')} />
            <TextButton label={t('signInCode.changeEmail')} onPress={() => navigation.goBack()} />
          </View>
          <SubmitButton
            form={form}
            label={t('signInCode.verify')}
            isDisabled={code.length < CODE_LENGTH}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
