import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Schemas } from '@shared/api/types';
import { IconButton } from '@shared/components/IconButton';
import { SubmitButton } from '@shared/components/SubmitButton';
import { Text } from '@shared/components/Text';
import { TextField } from '@shared/components/TextField';
import type { SubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ReportNoteStepProps {
  form: SubmitForm<{ note: string }>;
  reason: Schemas['ReportReason'];
  onBack: () => void;
}

export function ReportNoteStep({ form, reason, onBack }: ReportNoteStepProps): ReactElement {
  const { t } = useTranslation();
  // The sheet is as tall as its content, so the padding lifts the form above the keyboard.
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <View className="gap-3" style={{ paddingBottom: keyboardHeight }}>
      <View className="-ms-2 flex-row items-center gap-1">
        <IconButton icon="arrow-left" label={t('report.changeReason')} onPress={onBack} />
        <Text role="heading" variant="titleLarge" className="flex-1">
          {t(`report.reasons.${reason}`)}
        </Text>
      </View>
      <TextField
        control={form.control}
        name="note"
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        multiline
      />
      <SubmitButton form={form} label={t('report.submit')} />
    </View>
  );
}
