import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { banners } from '@shared/cosmetics/art';
import { getIdentityColor } from '@shared/theme/identity';
import { colors, identityColors } from '@shared/theme/tokens';
import { Gradient } from './Gradient';

/** Fills its parent with the user's equipped banner, or else with a gradient of their colour. */
export function UserBanner({ user }: { user: Schemas['User'] }): ReactElement {
  const Banner = banners[user.appearance?.banner ?? ''];
  const [, color] = identityColors[getIdentityColor(user.id)].gradient;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {Banner ? (
        <Banner width="100%" height="100%" />
      ) : (
        <Gradient colors={[color, colors.primaryContainer]} angle={160} />
      )}
    </View>
  );
}
