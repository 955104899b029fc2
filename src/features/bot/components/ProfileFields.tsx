import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@shared/components/TextField';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { BotProfile } from '../input';

export function ProfileFields({ control }: { control: Control<BotProfile> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('bots.name')} />
      <TextField control={control} name="description" label={t('bots.description')} multiline />
    </>
  );
}
