import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Touchable } from '@shared/components/Touchable';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { MemberSheet } from './MemberSheet';

type ShowUser = (user: Schemas['User']) => void;

const MemberSheetContext = createContext<ShowUser | undefined>(undefined);

/**
 * Returns a function that shows a user: in the member sheet inside a `MemberSheetProvider`, and
 * otherwise on the profile screen.
 */
export function useShowUser(): ShowUser {
  const navigation = useStackNavigation();
  const openMemberSheet = useContext(MemberSheetContext);
  return openMemberSheet ?? (user => navigation.navigate('UserProfile', { userId: user.id }));
}

/** Lets its children open the sheet of a member of `serverId`. */
export function MemberSheetProvider({
  serverId,
  children,
}: {
  serverId: string;
  children: ReactNode;
}): ReactElement {
  const [user, setUser] = useState<Schemas['User'] | null>(null);
  return (
    <MemberSheetContext value={setUser}>
      {children}
      {user && (
        <MemberSheet key={user.id} serverId={serverId} user={user} onClose={() => setUser(null)} />
      )}
    </MemberSheetContext>
  );
}

/** Makes `children` show `user`, unless the account has been erased. */
export function MemberLink({
  user,
  className,
  children,
}: {
  user: Schemas['User'];
  className: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const showUser = useShowUser();
  if (user.appearance?.isDeleted) {
    return <View className={className}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={t('member.view', { name: getDisplayName(t, user) })}
      hitSlop={4}
      onPress={() => showUser(user)}
      className={className}
    >
      {children}
    </Touchable>
  );
}
