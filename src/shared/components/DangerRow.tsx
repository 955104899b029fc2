import type { ComponentProps, ReactElement } from 'react';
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
