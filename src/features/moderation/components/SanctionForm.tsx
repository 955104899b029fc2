import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ServerScreen } from '@features/server';
import { communityLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { EditorForm } from '@shared/components/EditorForm';
import { Text } from '@shared/components/Text';
import { TextField } from '@shared/components/TextField';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { createTextSchema } from '@shared/utils/textSchemas';

const SHOWN_AVATAR_COUNT = 6;

interface SanctionFormProps {
  serverId: string;
  kind: 'warn' | 'mute' | 'kick' | 'ban';
  users: readonly Schemas['User'][];
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
  /** The options of this kind of action. */
  children?: ReactNode;
}

/** The screen that states the effect of a moderation action, takes its reason and confirms it. */
export function SanctionForm({
  serverId,
  kind,
  users,
  submitLabel,
  onSubmit,
  children,
}: SanctionFormProps): ReactElement {
  const { t } = useTranslation();
  const isReasonRequired = kind === 'warn';
  const form = useSubmitForm({
    schema: z.object({
      reason: createTextSchema(t, communityLimits.reasonLength).min(
        isReasonRequired ? 1 : 0,
        t('warn.reasonRequired'),
      ),
    }),
    defaultValues: { reason: '' },
    errorFields: { invalid_reason: 'reason', invalid_text: 'reason' },
    onSubmit: ({ reason }) => onSubmit(reason),
  });

  return (
    <ServerScreen serverId={serverId} title={t(`${kind}.action`)}>
      {() => (
        <EditorForm
          form={form}
          submitLabel={submitLabel}
          isDestructive={kind === 'kick' || kind === 'ban'}
        >
          <View className="gap-2 rounded-cardLarge bg-surface1 p-4">
            <View className="flex-row gap-1.5">
              {users.slice(0, SHOWN_AVATAR_COUNT).map(user => (
                <UserAvatar
                  key={user.id}
                  hasFrame={false}
                  user={user}
                  size={users.length === 1 ? 56 : 40}
                />
              ))}
            </View>
            <Text variant={users.length === 1 ? 'titleLarge' : 'titleSmall'}>
              {users.map(({ username }) => username).join(', ')}
            </Text>
            <Text color="textSecondary">{t(`${kind}.effect`)}</Text>
          </View>
          {children}
          <TextField
            control={form.control}
            name="reason"
            label={t(isReasonRequired ? 'moderation.reason' : 'moderation.optionalReason')}
            hint={t('moderation.reasonHint')}
            multiline
          />
        </EditorForm>
      )}
    </ServerScreen>
  );
}
