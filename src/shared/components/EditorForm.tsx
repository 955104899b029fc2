import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SubmitForm } from '@shared/hooks/useSubmitForm';
import { FormDiscardGuard } from './DiscardGuard';
import { ScrollContent } from './ScrollContent';
import { SubmitButton } from './SubmitButton';

interface EditorFormProps<Values extends FieldValues> {
  form: SubmitForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The fields. */
  children: ReactNode;
  /** Shown below the submit button. */
  footer?: ReactNode;
}

/** The body of a screen that is one form. Leaving it with changes asks first. */
export function EditorForm<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  children,
  footer,
}: EditorFormProps<Values>): ReactElement {
  return (
    <ScrollContent>
      {children}
      <SubmitButton form={form} label={submitLabel} isDestructive={isDestructive} />
      {footer}
      <FormDiscardGuard control={form.control} />
    </ScrollContent>
  );
}
