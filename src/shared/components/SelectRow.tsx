import { type ReactElement, useState } from 'react';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { type Option, OptionSheet } from './OptionSheet';

interface SelectRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function SelectRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label ?? t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
