import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ConfirmedAction } from './ConfirmedAction';
import { MenuRow } from './MenuRow';

type DangerRowProps = Omit<ComponentProps<typeof ConfirmedAction>, 'children'> & { label: string };

/** A row of a `ListGroup` that performs a destructive request after a confirmation. */
export function DangerRow({ label, ...action }: DangerRowProps): ReactElement {
  return (
    <ConfirmedAction {...action}>
      {askConfirmation => (
        <MenuRow
          icon={action.icon}
          tone="danger"
          label={label}
          hasChevron={false}
          onPress={askConfirmation}
        />
      )}
    </ConfirmedAction>
  );
}

type DeleteRowProps = Pick<DangerRowProps, 'label' | 'description' | 'perform'> & { name: string };

/** A `DangerRow` that deletes the thing called `name`. */
export function DeleteRow({ name, ...props }: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DangerRow
      {...props}
      icon="trash-can-outline"
      title={t('common.deleteTitle', { name })}
      confirmLabel={t('common.delete')}
    />
  );
}
