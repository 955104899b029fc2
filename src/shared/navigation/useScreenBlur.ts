import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onBlur` when another screen replaces this one, such as an incoming call. An overlay closes
 * itself with it, because overlays are drawn above the whole stack.
 */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
}
