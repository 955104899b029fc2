import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCurrentUser } from '@shared/account/AccountContext';
import { profileLimits } from '@shared/api/profileLimits';
import { EditorForm } from '@shared/components/EditorForm';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { TextField } from '@shared/components/TextField';
import { useToast } from '@shared/components/Toast';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { countCodePoints } from '@shared/utils/text';
import { UsernameField } from '../../components/UsernameField';
import { useProfileActions } from '../../hooks/useProfileActions';
import { createProfileSchema, usernameErrorFields } from '../../input';
import { AvatarEditor } from './partials/AvatarEditor';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const { username, statusText = '', bio = '' } = useCurrentUser();
  const { saveProfile } = useProfileActions();
  const form = useSubmitForm({
    schema: createProfileSchema(t),
    defaultValues: { username, statusText, bio },
    errorFields: { ...usernameErrorFields, invalid_status_text: 'statusText', invalid_bio: 'bio' },
    onSubmit: async values => {
      await saveProfile(values);
      showToast(t('editProfile.saved'));
      closeScreen();
    },
  });
  const bioLength = countCodePoints(useWatch({ control: form.control, name: 'bio' }));

  return (
    <Screen>
      <ScreenHeader title={t('editProfile.title')} />
      <OfflineBanner />
      <EditorForm form={form} submitLabel={t('common.save')}>
        <AvatarEditor />
        <UsernameField form={form} />
        <TextField
          control={form.control}
          name="statusText"
          label={t('editProfile.statusText')}
          placeholder={t('editProfile.statusPlaceholder')}
          icon="chat-processing-outline"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <TextField
          control={form.control}
          name="bio"
          label={t('editProfile.bio')}
          placeholder={t('editProfile.bioPlaceholder')}
          hint={t('editProfile.bioLength', { length: bioLength, limit: profileLimits.bioLength })}
          multiline
        />
      </EditorForm>
    </Screen>
  );
}
