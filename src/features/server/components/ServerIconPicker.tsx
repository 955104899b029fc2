import type { ReactElement } from 'react';
import { PicturePicker, type PicturePickerProps } from '@shared/components/PicturePicker';
import { useTranslation } from '@shared/i18n/useTranslation';

export function ServerIconPicker(props: Omit<PicturePickerProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return <PicturePicker {...props} label={t('serverIcon.choose')} />;
}
