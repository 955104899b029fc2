import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Gradient } from '@shared/components/Gradient';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, radii } from '@shared/theme/tokens';

const CARD_COLORS = ['#3F2A52', colors.surface2];

interface ImportChangesProps {
  summary: Schemas['ImportSummary'];
  isImported: boolean;
}

/** Lists what the import drops or converts. */
export function ImportChanges({ summary, isImported }: ImportChangesProps): ReactElement {
  const { t } = useTranslation();
  const { droppedPermissions, convertedChannels, droppedOverrideCount } = summary;
  const tense = isImported ? 'past' : 'future';
  return (
    <>
      {droppedPermissions.length > 0 && (
        <ChangeCard
          title={t(`serverImport.${tense}.permissions`, { count: droppedPermissions.length })}
          description={t('serverImport.permissionsDescription')}
          icon="minus-circle-outline"
          rows={droppedPermissions.map(({ name, roleCount }) => ({
            label: t(`sourcePermissions.${name}`, { defaultValue: name }),
            value: t('serverImport.affectedRoles', { count: roleCount }),
          }))}
        />
      )}
      {convertedChannels.length > 0 && (
        <ChangeCard
          title={t(`serverImport.${tense}.channels`, { count: convertedChannels.length })}
          description={t('serverImport.channelsDescription')}
          icon="swap-horizontal"
          rows={convertedChannels.map(({ name, from, to }) => ({
            label: name,
            value: `${t(`serverImport.sourceTypes.${from}`)} → ${t(`channels.types.${to}`)}`,
          }))}
        />
      )}
      {droppedOverrideCount > 0 && (
        <ChangeCard
          title={t(`serverImport.${tense}.overrides`, { count: droppedOverrideCount })}
          description={t('serverImport.overridesDescription')}
        />
      )}
    </>
  );
}

interface ChangeCardProps {
  title: string;
  description: string;
  icon?: IconName;
  rows?: readonly { label: string; value: string }[];
}

function ChangeCard({ title, description, icon, rows = [] }: ChangeCardProps): ReactElement {
  return (
    <View className="gap-2.5 p-4">
      <Gradient colors={CARD_COLORS} angle={120} radius={radii.card} />
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name="alert" size={20} color="warning" />
          <Text role="heading" variant="titleSmall" color="warning" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      </View>
      {rows.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row items-center gap-2.5">
          {icon && <Icon name={icon} size={18} color="warning" />}
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
            <Text className="max-w-full">{label}</Text>
            <Text variant="bodySmall" color="textSecondary" className="max-w-full">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
