import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Gradient } from '@shared/components/Gradient';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { TokenAmount } from '@shared/components/TokenAmount';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, gradients, type IdentityColor, radii } from '@shared/theme/tokens';
import { useClaimQuest } from '../../../hooks/useQuests';

const kindStyles: Record<Schemas['QuestKind'], { icon: IconName; color: IdentityColor }> = {
  voice_minutes: { icon: 'microphone', color: 'cyan' },
  team_match: { icon: 'account-group', color: 'violet' },
  play_minutes: { icon: 'gamepad-variant', color: 'amber' },
};

const CLAIMABLE_TINT = [colors.surface2, `${colors.currency}2E`];

export function QuestRow({ quest }: { quest: Schemas['Quest'] }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const claim = useClaimQuest(quest.id);
  const { kind, target, progress, reward, isClaimed } = quest;
  const isClaimable = progress >= target && !isClaimed;
  const title = t(`quests.kinds.${kind}`, { count: target });

  return (
    <View
      testID={`quest-${quest.id}`}
      className="min-h-[72px] flex-row items-center gap-3 rounded-card bg-surface1 px-3.5 py-2.5"
    >
      {isClaimable && <Gradient colors={CLAIMABLE_TINT} angle={90} radius={radii.card} />}
      {isClaimed ? (
        <View className="h-touch w-touch items-center justify-center rounded-control bg-surface3">
          <Icon name="check-bold" color="textTertiary" />
        </View>
      ) : (
        <IconTile {...kindStyles[kind]} size={44} />
      )}
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="titleSmall" color={isClaimed ? 'textTertiary' : 'text'} className="shrink">
            {title}
          </Text>
          {progress < target && <TokenAmount amount={reward} />}
        </View>
        {isClaimed ? (
          <Text variant="bodySmall" color="textTertiary">
            {t('quests.added', { count: reward })}
          </Text>
        ) : (
          <View className="flex-row items-center gap-2.5">
            <View
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuemin={0}
              aria-valuemax={target}
              aria-valuenow={progress}
              className="h-1.5 flex-1 rounded-pill bg-surface4"
            >
              <View className="h-1.5" style={{ width: `${(progress / target) * 100}%` }}>
                <Gradient
                  colors={isClaimable ? gradients.reward : gradients.primary}
                  angle={90}
                  radius={radii.pill}
                />
              </View>
            </View>
            <Text variant="caption" color="textSecondary">
              {t('quests.progress', { progress, target })}
            </Text>
          </View>
        )}
      </View>
      {progress >= target && (
        <Button
          isCompact
          variant="reward"
          label={isClaimed ? t('quests.claimed') : t('quests.claim', { reward })}
          isDisabled={isClaimed}
          isLoading={claim.isPending}
          onPress={() =>
            claim.mutate(undefined, { onSuccess: () => device.triggerHaptic('success') })
          }
        />
      )}
    </View>
  );
}
