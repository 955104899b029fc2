import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { ActivityBarContext } from '@shared/navigation/ActivityBarContext';
import type { TabRoutes } from '@shared/navigation/routes';
import { shadows } from '@shared/theme/tokens';

const tabIcons: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Messages: { active: 'chat', inactive: 'chat-outline' },
  TeamUp: { active: 'account-group', inactive: 'account-group-outline' },
  Quests: { active: 'trophy', inactive: 'trophy-outline' },
  Profile: { active: 'account-circle', inactive: 'account-circle-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activityBar = useContext(ActivityBarContext);
  const bottom = useFloatingBarOffset();

  return (
    <View className="absolute inset-x-floatingInset gap-2" style={{ bottom }}>
      {activityBar}
      <View
        role="tablist"
        className="h-tabBar flex-row rounded-pill bg-surface3 p-1.5"
        style={{ boxShadow: shadows.floating }}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className={clsx(
                'flex-1 items-center justify-center gap-0.5 rounded-pill',
                isActive && 'bg-primaryStrong/20',
              )}
            >
              <Icon
                name={tabIcons[name][isActive ? 'active' : 'inactive']}
                size={24}
                color={color}
              />
              <Text
                variant={isActive ? 'tabLabelActive' : 'tabLabel'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
