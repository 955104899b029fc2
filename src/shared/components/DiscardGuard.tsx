import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the user leaves a screen that has unsaved changes. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A reset removes screens whose subject no longer exists, so nothing could be saved.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        icon="pencil-off"
        title={t('unsaved.title')}
        description={t('unsaved.description')}
        confirmLabel={t('unsaved.discard')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

/** Guards a form, except while it is submitted: a successful submission closes the screen. */
export function FormDiscardGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control });
  return <DiscardGuard isDirty={isDirty && !isSubmitting} />;
}
