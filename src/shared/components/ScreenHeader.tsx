import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ActivityBarContext } from '@shared/navigation/ActivityBarContext';
import { maxBarFontScale } from '@shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  titleIcon?: IconName;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleIcon,
  subtitle,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activityBar = useContext(ActivityBarContext);
  return (
    <>
      <View className="min-h-header flex-row items-center gap-1 px-1.5 py-1">
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => {
            navigation.goBack();
          }}
        />
        <View className="flex-1">
          {children}
          {title !== undefined && (
            <View className="flex-row items-center gap-1">
              {titleIcon && <Icon name={titleIcon} size={20} color="textTertiary" />}
              <Text
                role="heading"
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={maxBarFontScale}
                className="shrink"
              >
                {title}
              </Text>
            </View>
          )}
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="textTertiary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxBarFontScale}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {activityBar && <View className="px-floatingInset pb-2">{activityBar}</View>}
    </>
  );
}
