import { type ReactElement, useState } from 'react';
import { useUpdateAccount } from '@features/account';
import { presenceIcons } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Icon } from '@shared/components/Icon';
import { OptionSheet } from '@shared/components/OptionSheet';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { PresenceTag } from '../../../components/PresenceTag';

const PRESENCES = ['online', 'idle', 'dnd', 'offline'] as const;

export function PresencePicker(): ReactElement {
  const { t } = useTranslation();
  const { chosenPresence = 'online' } = useCurrentUser();
  const update = useAction(useUpdateAccount());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`presence.choices.${chosenPresence}`);

  return (
    <>
      <Touchable
        aria-label={`${t('profile.presence')}: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        className="-my-1.5 min-h-touch justify-center"
      >
        <PresenceTag hasChevron presence={chosenPresence} label={label} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t('profile.presence')}
          options={PRESENCES.map(value => ({
            value,
            label: t(`presence.choices.${value}`),
            leading: <Icon {...presenceIcons[value]} size={16} />,
          }))}
          value={chosenPresence}
          onSelect={value => update.mutate({ chosenPresence: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
