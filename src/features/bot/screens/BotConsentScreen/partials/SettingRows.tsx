import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { RoleDot } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { ListGroup } from '@shared/components/ListGroup';
import type { Option } from '@shared/components/OptionSheet';
import { SelectRow } from '@shared/components/SelectRow';
import { useTranslation } from '@shared/i18n/useTranslation';

interface SettingRowsProps {
  server: Schemas['Server'];
  settings: Schemas['BotSetting'][];
  onChange: (settings: Schemas['BotSetting'][]) => void;
}

/** Binds each role and channel that a flow names to one of `server`. */
export function SettingRows({ server, settings, onChange }: SettingRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('bots.consentSettings')}>
      {settings.map((setting, index) => (
        <SelectRow
          key={`${setting.kind}/${setting.name}`}
          icon={setting.kind === 'role' ? 'tag' : 'pound'}
          label={setting.name}
          options={listTargets(t, server, setting)}
          value={setting.targetId}
          onChange={targetId => onChange(settings.toSpliced(index, 1, { ...setting, targetId }))}
        />
      ))}
    </ListGroup>
  );
}

function listTargets(
  t: TFunction,
  server: Schemas['Server'],
  setting: Schemas['BotSetting'],
): Option<string | undefined>[] {
  if (setting.kind === 'channel') {
    return server.channels
      .filter(({ type }) => type === 'text')
      .map(({ id, name }) => ({ label: `#${name}`, value: id }));
  }
  const roles = server.roles
    .filter(({ id, botId }) => id !== server.id && botId === undefined)
    .filter(
      ({ id, isAssignable }) => isAssignable || !setting.isAssigned || id === setting.targetId,
    )
    .map(({ id, name, color }) => ({ label: name, value: id, leading: <RoleDot color={color} /> }));
  // The backend creates a missing role only if the flow gives or takes it.
  const label = t(setting.isAssigned ? 'bots.newRole' : 'bots.noRole');
  return [{ label, value: undefined, leading: <RoleDot /> }, ...roles];
}
