import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { Chip } from '@shared/components/Chip';
import { Icon } from '@shared/components/Icon';
import { type Option, OptionSheet } from '@shared/components/OptionSheet';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { actionIcons } from '../../../actionIcons';
import { type AuditFilter, useAuditActors } from '../../../hooks/useAuditEntries';

const ACTIONS = Object.keys(actionIcons) as Schemas['AuditAction'][];

interface AuditFiltersProps {
  serverId: string;
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({ serverId, filter, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const actors = useAuditActors(serverId).data?.items;
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-3 pt-1">
      {actors && (
        <FilterChip
          title={t('auditLog.actorFilter')}
          unfilteredLabel={t('auditLog.anyActor')}
          options={actors.map(actor => ({
            label: getDisplayName(t, actor),
            value: actor.id,
            leading: <Avatar id={actor.id} name={getDisplayName(t, actor)} size={28} />,
          }))}
          value={filter.actorId}
          onChange={actorId => onChange({ ...filter, actorId })}
        />
      )}
      <FilterChip
        title={t('auditLog.actionFilter')}
        unfilteredLabel={t('auditLog.anyAction')}
        options={ACTIONS.map(action => ({
          label: t(`auditLog.actionNames.${action}`),
          value: action,
          leading: <Icon name={actionIcons[action]} />,
        }))}
        value={filter.action}
        onChange={action => onChange({ ...filter, action })}
      />
    </View>
  );
}

interface FilterChipProps<Value> {
  title: string;
  unfilteredLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selected?.label ?? unfilteredLabel}
        isSelected={selected !== undefined}
        trailing={
          <Icon name="chevron-down" size={18} color={selected ? 'onPrimary' : 'textTertiary'} />
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ label: unfilteredLabel, value: undefined }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
