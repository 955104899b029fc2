import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import type { DateTimePickerProps } from '@shared/device/Pickers';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors } from '@shared/theme/tokens';

function IosDateTimePicker({ label, onChange, ...props }: DateTimePickerProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <SystemPicker
      {...props}
      accessibilityLabel={label}
      mode="datetime"
      display="inline"
      themeVariant="dark"
      accentColor={colors.primaryStrong}
      locale={i18n.language}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker({ label, onChange, ...props }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({ ...props, mode, onValueChange: (_event, date) => onChange(date) });
  }

  return (
    <ListGroup title={label}>
      <ListRow
        icon="calendar"
        label={t('time.date', { date: props.value })}
        onPress={() => openDialog('date')}
      />
      <ListRow
        icon="clock-outline"
        label={t('time.time', { date: props.value })}
        onPress={() => openDialog('time')}
      />
    </ListGroup>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
