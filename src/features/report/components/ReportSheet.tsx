import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { Sheet } from '@shared/components/Sheet';
import { useStableCallback } from '@shared/hooks/useStableCallback';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { createTextSchema } from '@shared/utils/textSchemas';
import { getTargetId, getTargetUser, type ReportTarget } from '../reportTarget';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportNoteStep } from './ReportNoteStep';
import { ReportReasonStep } from './ReportReasonStep';

const MAX_NOTE_LENGTH: Schemas['SafetyLimits']['reportNoteLength'] = 1000;

interface ReportSheetProps {
  target: ReportTarget;
  onClose: (isSent: boolean) => void;
}

/** Takes a reason and a note, then confirms. Closing it with an unsent note asks first. */
export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const [reason, setReason] = useState<Schemas['ReportReason']>();
  const [isSent, setIsSent] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const form = useSubmitForm({
    schema: z.object({ note: createTextSchema(t, MAX_NOTE_LENGTH) }),
    defaultValues: { note: '' },
    errorFields: { report_note_too_long: 'note', invalid_text: 'note' },
    onSubmit: async ({ note }) => {
      if (reason) {
        const body = { targetType: target.type, targetId: getTargetId(target), reason, note };
        await http('post', '/reports', { body });
        Keyboard.dismiss();
        setIsSent(true);
      }
    },
  });
  const hasUnsentNote = useWatch({ control: form.control, name: 'note' }).trim() !== '' && !isSent;
  const user = getTargetUser(target);
  const name = target.type === 'server' ? target.server.name : user && getDisplayName(t, user);
  const title = t(`report.titles.${target.type}`, { name });
  // The sheet can call the handler of an earlier render.
  const handleDismissal = useStableCallback(() =>
    hasUnsentNote ? setIsAskingToDiscard(true) : onClose(isSent),
  );

  if (isAskingToDiscard) {
    return (
      <ConfirmDialog
        icon="flag-off-outline"
        title={t('report.discardTitle')}
        description={t('report.discardDescription')}
        confirmLabel={t('unsaved.discard')}
        onConfirm={() => onClose(false)}
        onCancel={() => setIsAskingToDiscard(false)}
      />
    );
  }
  return (
    <Sheet label={title} onClose={handleDismissal}>
      {close => {
        if (isSent) {
          return <ReportConfirmation user={user} onDone={close} />;
        }
        return reason ? (
          <ReportNoteStep form={form} reason={reason} onBack={() => setReason(undefined)} />
        ) : (
          <ReportReasonStep title={title} onSelect={setReason} />
        );
      }}
    </Sheet>
  );
}
