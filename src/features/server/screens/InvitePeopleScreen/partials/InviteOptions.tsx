import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { ChipGroup } from '@shared/components/ChipGroup';
import { ListGroup } from '@shared/components/ListGroup';
import { SelectRow } from '@shared/components/SelectRow';
import { DAY_SECONDS, HOUR_SECONDS } from '@shared/i18n/formatDuration';
import { useTranslation } from '@shared/i18n/useTranslation';

const MAX_USES_OPTIONS = [1, 5, 25, 100];

export const DEFAULT_INVITE_OPTIONS: Schemas['InviteCreation'] = {
  expiresInSeconds: 7 * DAY_SECONDS,
};

interface InviteOptionsProps {
  channels: readonly Schemas['Channel'][];
  options: Schemas['InviteCreation'];
  onChange: (options: Schemas['InviteCreation']) => void;
}

export function InviteOptions({ channels, options, onChange }: InviteOptionsProps): ReactElement {
  const { t } = useTranslation();
  const publicChannels = channels.filter(({ type, isPrivate }) => type === 'text' && !isPrivate);
  return (
    <>
      <ChipGroup
        label={t('invitePeople.expiresAfter')}
        options={[
          { label: t('time.hours', { count: 1 }), value: HOUR_SECONDS },
          { label: t('time.days', { count: 1 }), value: DAY_SECONDS },
          { label: t('time.days', { count: 7 }), value: 7 * DAY_SECONDS },
          { label: t('invitePeople.never'), value: undefined },
        ]}
        value={options.expiresInSeconds}
        onChange={expiresInSeconds => onChange({ ...options, expiresInSeconds })}
      />
      <ChipGroup
        label={t('invitePeople.maxUses')}
        options={[
          ...MAX_USES_OPTIONS.map(value => ({ label: t('common.number', { value }), value })),
          { label: t('invitePeople.noLimit'), value: undefined },
        ]}
        value={options.maxUses}
        onChange={maxUses => onChange({ ...options, maxUses })}
      />
      <ListGroup>
        <SelectRow
          icon="pound"
          label={t('invitePeople.destination')}
          options={[
            { label: t('tabs.Home'), value: undefined },
            ...publicChannels.map(({ id, name }) => ({ label: `#${name}`, value: id })),
          ]}
          value={options.channelId}
          onChange={channelId => onChange({ ...options, channelId })}
        />
      </ListGroup>
    </>
  );
}
