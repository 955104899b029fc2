import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { identityColors } from '@shared/theme/tokens';

const COUNTS = [
  { name: 'channelCount', icon: 'pound', color: 'blue' },
  { name: 'categoryCount', icon: 'folder-outline', color: 'violet' },
  { name: 'roleCount', icon: 'tag-multiple-outline', color: 'pink' },
] as const;

interface ImportOverviewProps {
  summary: Schemas['ImportSummary'];
  /** Present after the import. */
  serverId?: string;
}

export function ImportOverview({ summary, serverId }: ImportOverviewProps): ReactElement {
  const { t } = useTranslation();

  function describeCategory({
    textCount,
    voiceCount,
    isPrivate,
  }: Schemas['ImportCategory']): string {
    return [
      textCount > 0 && t('serverImport.textCount', { value: textCount }),
      voiceCount > 0 && t('serverImport.voiceCount', { value: voiceCount }),
      isPrivate && t('serverImport.private'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <View className="mb-2 flex-row items-center gap-3.5">
        <Avatar id={serverId ?? summary.name} name={summary.name} size={60} />
        <View className="flex-1">
          <Text role="heading" variant="titleLarge" numberOfLines={2}>
            {summary.name}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="check-decagram" size={16} color="primary" />
            <Text aria-live="polite" variant="bodySmall" color="textSecondary" className="shrink">
              {t(serverId ? 'serverImport.complete' : 'serverImport.valid')}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {COUNTS.map(({ name, icon, color }) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`serverImport.${name}`)}: ${summary[name]}`}
            className="min-w-[31%] grow rounded-card bg-surface2 px-3.5 py-3"
          >
            <View className="flex-row items-center justify-between">
              <Text variant="headline">{t('common.number', { value: summary[name] })}</Text>
              <Icon name={icon} tint={identityColors[color].name} />
            </View>
            <Text variant="bodySmall" color="textSecondary">
              {t(`serverImport.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {serverId === undefined && summary.categories.length > 0 && (
        <ListGroup>
          {summary.categories.map((category, index) => (
            <ListRow
              key={index}
              icon={category.isPrivate ? 'folder-lock-outline' : 'folder-outline'}
              label={category.name ?? t('channels.noCategory')}
              value={describeCategory(category)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
