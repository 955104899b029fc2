import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useAction } from '@shared/hooks/useAction';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmedActionProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'onConfirm' | 'onCancel'
> {
  perform: () => Promise<unknown>;
  /** Renders the control that calls `askConfirmation`. */
  children: (askConfirmation: () => void, isPending: boolean) => ReactNode;
}

/** A destructive request with its confirmation. */
export function ConfirmedAction({
  perform,
  children,
  ...dialog
}: ConfirmedActionProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const action = useAction(perform);
  return (
    <>
      {children(() => setIsAsking(!action.isPending), action.isPending)}
      {isAsking && (
        <ConfirmDialog
          {...dialog}
          onConfirm={() => {
            setIsAsking(false);
            action.mutate();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
