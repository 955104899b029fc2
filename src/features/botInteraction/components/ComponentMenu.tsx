import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { OptionSheet } from '@shared/components/OptionSheet';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ComponentMenuProps {
  menu: Schemas['Menu'];
  pendingOptionId?: string;
  isDisabled: boolean;
  isInCard: boolean;
  onSelect: (optionId: string) => void;
}

export function ComponentMenu({
  menu,
  pendingOptionId,
  isDisabled,
  isInCard,
  onSelect,
}: ComponentMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = menu.placeholder || t('botInteraction.choose');
  const pendingOption = menu.options.find(({ id }) => id === pendingOptionId);
  return (
    <>
      <Touchable
        aria-label={placeholder}
        aria-busy={pendingOption !== undefined}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        className={clsx(
          'min-h-touch flex-row items-center gap-2 rounded-control px-3.5 py-2',
          isInCard ? 'bg-background' : 'bg-surface2',
        )}
      >
        <Text color={isDisabled ? 'textTertiary' : 'textSecondary'} className="flex-1">
          {pendingOption?.label ?? placeholder}
        </Text>
        {pendingOption ? (
          <LevelMeter height={16} />
        ) : (
          <Icon name={menu.isDisabled ? 'lock-outline' : 'chevron-down'} color="textTertiary" />
        )}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={placeholder}
          options={menu.options.map(({ id, label }) => ({ label, value: id }))}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
