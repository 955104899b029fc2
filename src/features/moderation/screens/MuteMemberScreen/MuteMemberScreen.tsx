import { type ReactElement, useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { communityLimits } from '@shared/api/limits';
import { ChipGroup } from '@shared/components/ChipGroup';
import { useDevice } from '@shared/device/DeviceContext';
import {
  DAY_SECONDS,
  formatDuration,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from '@shared/i18n/formatDuration';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { SanctionForm } from '../../components/SanctionForm';
import { useFinishSanction } from '../../hooks/useFinishSanction';

const PRESET_SECONDS = [
  MINUTE_SECONDS,
  10 * MINUTE_SECONDS,
  HOUR_SECONDS,
  DAY_SECONDS,
  7 * DAY_SECONDS,
];

function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * DAY_SECONDS * 1000);
}

export function MuteMemberScreen({ route }: ScreenProps<'MuteMember'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { DateTimePicker } = useDevice();
  const { serverId, user } = route.params;
  const finishSanction = useFinishSanction();
  const [openedAt] = useState(() => new Date());
  // Undefined selects the date picker.
  const [durationSec, setDurationSec] = useState<number | undefined>(HOUR_SECONDS);
  const [until, setUntil] = useState(() => addDays(openedAt, 1));

  async function muteMember(reason: string): Promise<void> {
    const end = durationSec === undefined ? { until: until.toISOString() } : { durationSec };
    await http('put', '/servers/{serverId}/members/{userId}/mute', {
      path: { serverId, userId: user.id },
      body: { ...end, reason },
    });
    finishSanction(t('mute.done', { name: user.username }));
  }

  return (
    <SanctionForm
      serverId={serverId}
      kind="mute"
      users={[user]}
      submitLabel={t('mute.submit', { name: user.username })}
      onSubmit={muteMember}
    >
      <ChipGroup
        label={t('mute.duration')}
        options={[
          ...PRESET_SECONDS.map(value => ({ label: formatDuration(t, value), value })),
          { label: t('mute.custom'), value: undefined },
        ]}
        value={durationSec}
        onChange={setDurationSec}
      />
      {durationSec === undefined && (
        <DateTimePicker
          label={t('mute.end')}
          value={until}
          minimumDate={openedAt}
          maximumDate={addDays(openedAt, communityLimits.muteDays)}
          onChange={setUntil}
        />
      )}
    </SanctionForm>
  );
}
