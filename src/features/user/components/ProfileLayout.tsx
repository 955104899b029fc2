import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@shared/api/types';
import { Gradient } from '@shared/components/Gradient';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { colors, sizes } from '@shared/theme/tokens';

/** The height of the banner below the status bar. */
const BANNER_HEIGHT = 150;
const SCRIM_COLORS = [`${colors.surface0}59`, `${colors.surface0}00`];
const FADE_COLORS = [`${colors.background}00`, colors.background];

interface ProfileLayoutProps {
  user: Schemas['User'];
  hasBackButton?: boolean;
  /** The buttons beside the avatar. */
  actions?: ReactNode;
  bottomInset: number;
  children: ReactNode;
}

/** A screen whose content scrolls over the user's banner, which extends behind the status bar. */
export function ProfileLayout({
  user,
  hasBackButton = false,
  actions,
  bottomInset,
  children,
}: ProfileLayoutProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <Screen>
      <View className="absolute inset-x-0 top-0" style={{ height: top + BANNER_HEIGHT }}>
        <UserBanner user={user} />
        <Gradient colors={SCRIM_COLORS} locations={[0, 0.5]} angle={180} />
        {/* The offline banner moves the content, with its fade, below the picture. */}
        {isOffline && <BottomFade />}
      </View>
      {hasBackButton && <ScreenHeader />}
      <OfflineBanner />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View style={{ height: BANNER_HEIGHT - (hasBackButton ? sizes.header : 0) }}>
          <BottomFade />
        </View>
        <View className="grow gap-2.5 bg-background px-4" style={{ paddingBottom: bottomInset }}>
          <View className="-mt-[52px] mb-2.5 flex-row items-end justify-between gap-6 ps-2">
            <View className="rounded-[32px] bg-background p-1">
              <UserAvatar user={user} size={88} />
            </View>
            <View className="shrink flex-row flex-wrap items-center justify-end gap-2">
              {actions}
            </View>
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

function BottomFade(): ReactElement {
  return (
    <View className="absolute inset-x-0 bottom-0 h-8">
      <Gradient colors={FADE_COLORS} angle={180} />
    </View>
  );
}
