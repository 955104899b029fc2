import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SectionHeader } from '@shared/components/SectionHeader';
import { Text } from '@shared/components/Text';
import { TokenAmount } from '@shared/components/TokenAmount';
import { useTranslation } from '@shared/i18n/useTranslation';
import { hasArt } from '../../cosmetics';
import { useShop } from '../../hooks/useShop';
import { CosmeticCard } from './partials/CosmeticCard';
import { CosmeticSheet } from './partials/CosmeticSheet';
import { FeaturedFrame } from './partials/FeaturedFrame';

const TYPES = ['frame', 'nameColor', 'banner'] as const;

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShop();
  const [selectedId, setSelectedId] = useState<string>();
  const items = query.data?.items.filter(hasArt) ?? [];
  const selected = items.find(({ id }) => id === selectedId);
  // The best frame that the user can afford, or else the next one to save for.
  const unownedFrames = items.filter(({ type, isOwned }) => type === 'frame' && !isOwned);
  const featured =
    unownedFrames.filter(({ price }) => price <= (query.data?.tokenBalance ?? 0)).at(-1) ??
    unownedFrames[0];

  return (
    <Screen>
      <ScreenHeader
        title={t('shop.title')}
        actions={
          query.data && (
            <View className="me-2.5 rounded-pill bg-surface2 px-3.5 py-2.5">
              <TokenAmount amount={query.data.tokenBalance} />
            </View>
          )
        }
      />
      <OfflineBanner />
      <QueryView query={query}>
        {({ tokenBalance }) => (
          <ScrollContent>
            <View className="gap-1">
              {featured && (
                <FeaturedFrame cosmetic={featured} onPress={() => setSelectedId(featured.id)} />
              )}
              {TYPES.map(type => (
                <View key={type}>
                  <SectionHeader title={t(`shop.types.${type}`)} />
                  <View className="-m-1 flex-row flex-wrap">
                    {items
                      .filter(cosmetic => cosmetic.type === type)
                      .map(cosmetic => (
                        <CosmeticCard
                          key={cosmetic.id}
                          cosmetic={cosmetic}
                          balance={tokenBalance}
                          onPress={() => setSelectedId(cosmetic.id)}
                        />
                      ))}
                  </View>
                </View>
              ))}
            </View>
            <Text variant="caption" color="textTertiary" className="text-center">
              {t('shop.earnOnly')}
            </Text>
            {selected && (
              <CosmeticSheet
                cosmetic={selected}
                balance={tokenBalance}
                onClose={() => setSelectedId(undefined)}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
