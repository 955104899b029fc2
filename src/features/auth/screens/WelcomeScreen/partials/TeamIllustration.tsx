import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ChampionFrame from '@shared/assets/frame-champion.svg';
import { Gradient } from '@shared/components/Gradient';
import type { IconName } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { type IdentityColor, identityColors, shadows } from '@shared/theme/tokens';

const TILE_SIZE = 56;
const FRAME_SIZE = TILE_SIZE * 1.64;

interface Player {
  color: IdentityColor;
  icon: IconName;
  top: number;
  decoration?: 'frame' | 'speaking';
}

const PLAYERS: readonly Player[] = [
  { color: 'cyan', icon: 'shield-half-full', top: 112 },
  { color: 'amber', icon: 'sword-cross', top: 70 },
  { color: 'blue', icon: 'controller', top: 14, decoration: 'frame' },
  { color: 'pink', icon: 'headset', top: 70, decoration: 'speaking' },
  { color: 'violet', icon: 'target', top: 112 },
];

/** The logo drawn large: five players side by side. */
export function TeamIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="grow justify-center">
      <View className="max-h-[380px] min-h-[230px] w-full max-w-[350px] grow flex-row justify-between self-center">
        {PLAYERS.map(player => (
          <PlayerColumn key={player.color} {...player} />
        ))}
        <View className="absolute bottom-[12%] start-4">
          <Bubble text={t('welcome.firstBubble')} />
        </View>
        <View className="absolute bottom-[4%] end-4">
          <Bubble text={t('welcome.secondBubble')}>
            <LevelMeter color="statusActive" height={14} />
          </Bubble>
        </View>
      </View>
    </View>
  );
}

function PlayerColumn({ color, icon, top, decoration }: Player): ReactElement {
  const [, barColor] = identityColors[color].gradient;
  return (
    <View className="gap-3.5" style={{ width: TILE_SIZE, paddingTop: top }}>
      <View className="items-center justify-center">
        <IconTile color={color} icon={icon} size={TILE_SIZE} />
        {decoration === 'frame' && (
          <View className="absolute">
            <ChampionFrame width={FRAME_SIZE} height={FRAME_SIZE} />
          </View>
        )}
        {decoration === 'speaking' && (
          <View
            className="absolute -inset-[5px] rounded-[23px] border-[3px] border-statusActive"
            style={{ boxShadow: shadows.activeGlow }}
          />
        )}
      </View>
      <View className="flex-1">
        <Gradient
          colors={[barColor, `${barColor}59`, `${barColor}00`]}
          angle={180}
          radius={TILE_SIZE / 2}
        />
      </View>
    </View>
  );
}

function Bubble({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <View
      className="flex-row items-center gap-2 rounded-input bg-surface3 px-3 py-2"
      style={{ boxShadow: shadows.floating }}
    >
      {children}
      <Text variant="labelSmall" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}
