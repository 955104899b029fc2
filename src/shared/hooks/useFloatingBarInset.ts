import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityBarContext } from '@shared/navigation/ActivityBarContext';
import { sizes } from '@shared/theme/tokens';

/** The distance between the bottom of the screen and the tab bar. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.floatingInset);
}

/** The bottom padding that keeps the content of a tab clear of the floating bars. */
export function useFloatingBarInset(): number {
  const activityBarHeight = useContext(ActivityBarContext) ? sizes.miniBar + 8 : 0;
  return useFloatingBarOffset() + sizes.tabBar + activityBarHeight + sizes.floatingInset;
}
