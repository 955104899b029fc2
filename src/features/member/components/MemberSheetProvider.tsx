import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@shared/api/types';
import { Touchable } from '@shared/components/Touchable';
import { MemberSheet } from './MemberSheet';

type OpenMemberSheet = (user: Schemas['User']) => void;

const MemberSheetContext = createContext<OpenMemberSheet | undefined>(undefined);

/** Returns undefined outside a `MemberSheetProvider`. */
export function useOpenMemberSheet(): OpenMemberSheet | undefined {
  return useContext(MemberSheetContext);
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

/** Makes `children` open the sheet of `user`, where there is a `MemberSheetProvider`. */
export function MemberLink({
  user,
  children,
}: {
  user: Schemas['User'];
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const openMemberSheet = useOpenMemberSheet();
  if (!openMemberSheet) {
    return children;
  }
  return (
    <Touchable
      aria-label={t('member.view', { name: user.username })}
      hitSlop={4}
      onPress={() => openMemberSheet(user)}
      className="shrink"
    >
      {children}
    </Touchable>
  );
}
