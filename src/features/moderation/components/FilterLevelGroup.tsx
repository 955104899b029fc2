import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { ChipGroup } from '@shared/components/ChipGroup';
import { Hint } from '@shared/components/Hint';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useServerUpdate } from '../hooks/useServerUpdate';

const FILTER_LEVELS: readonly Schemas['FilterLevel'][] = ['off', 'standard', 'strict'];

export function FilterLevelGroup({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const updateServer = useServerUpdate(server.id);
  return (
    <View className="gap-2">
      <ChipGroup
        label={t('filterLevel.title')}
        options={FILTER_LEVELS.map(value => ({ value, label: t(`filterLevel.names.${value}`) }))}
        value={server.filterLevel}
        onChange={filterLevel => updateServer({ filterLevel })}
      />
      <Hint icon="filter-outline">{t(`filterLevel.descriptions.${server.filterLevel}`)}</Hint>
    </View>
  );
}
