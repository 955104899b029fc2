import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="logout"
        label={t('profile.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="logout"
          title={t('profile.signOutTitle')}
          description={t('profile.signOutDescription')}
          confirmLabel={t('profile.signOut')}
          onConfirm={() => void session.signOut()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
