import { type ReactElement, useState } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import { ListRow } from '@shared/components/ListRow';
import { OptionSheet } from '@shared/components/OptionSheet';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useUpdateAccount } from '../hooks/useUpdateAccount';

const DM_POLICIES = ['community', 'friends'] as const;

export function DmPolicyRow(): ReactElement {
  const { t } = useTranslation();
  const { dmPolicy = 'community' } = useCurrentUser();
  const update = useAction(useUpdateAccount());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="message-lock-outline"
        label={t('profile.dmPolicy')}
        value={t(`profile.dmPolicies.${dmPolicy}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('profile.dmPolicy')}
          options={DM_POLICIES.map(value => ({ value, label: t(`profile.dmPolicies.${value}`) }))}
          value={dmPolicy}
          onSelect={value => update.mutate({ dmPolicy: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
