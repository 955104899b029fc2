import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { useThreads } from '@features/thread';
import { describeUnread, UnreadBadge, useChannelsUnread, useServerUnread } from '@features/unread';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ActivityBarContext } from '@shared/navigation/ActivityBarContext';
import type { TabRoutes } from '@shared/navigation/routes';
import { maxBarFontScale, shadows } from '@shared/theme/tokens';
import { joinLabelParts } from '@shared/utils/joinLabelParts';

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
  const threadIds = useThreads(threads => threads.map(({ id }) => id)).data ?? [];
  const serversUnread = useServerUnread();
  const threadsUnread = useChannelsUnread(threadIds);
  const badges: Partial<Record<keyof TabRoutes, { count: number; description?: string }>> = {
    Home: {
      count: serversUnread.mentionCount,
      description: describeUnread(t, serversUnread, 'mentions'),
    },
    Messages: {
      count: threadsUnread.mentionCount,
      description: describeUnread(t, threadsUnread, 'messages'),
    },
  };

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
              aria-label={joinLabelParts(t(`tabs.${name}`), badges[name]?.description)}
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
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxBarFontScale}
              >
                {t(`tabs.${name}`)}
              </Text>
              <UnreadBadge
                count={badges[name]?.count ?? 0}
                className="absolute start-1/2 top-0 ms-0.5 border-2 border-surface3"
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
