import type { ReactElement } from 'react';
import { useShop } from '@features/shop';
import { TokenAmount } from '@shared/components/TokenAmount';
import { Touchable } from '@shared/components/Touchable';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

/** The token balance, once it has loaded. It opens the shop. */
export function BalanceButton(): ReactElement | null {
  const navigation = useStackNavigation();
  const balance = useShop().data?.tokenBalance;
  if (balance === undefined) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Shop')}
      className="min-h-touch justify-center rounded-pill bg-surface2 px-3.5"
    >
      <TokenAmount amount={balance} />
    </Touchable>
  );
}
