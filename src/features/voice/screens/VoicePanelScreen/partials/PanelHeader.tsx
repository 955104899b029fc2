import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { maxBarFontScale } from '@shared/theme/tokens';
import { ConnectionQuality } from '../../../components/ConnectionQuality';
import { useVoiceState } from '../../../hooks/useVoice';
import type { VoiceTarget } from '../../../services/voiceState';

export function PanelHeader({ target }: { target: VoiceTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useVoiceState(state => state.participants.length);
  const { title, subtitle, serverId, canInvite } = target;

  return (
    <View className="min-h-header flex-row items-center gap-1 px-1.5 py-1">
      <IconButton
        icon="chevron-down"
        label={t('voice.minimize')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={maxBarFontScale}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxBarFontScale}
        >
          {count === 0 ? subtitle : t('voice.subtitle', { name: subtitle, count })}
        </Text>
      </View>
      <ConnectionQuality />
      {serverId !== undefined && canInvite && (
        <IconButton
          icon="account-plus-outline"
          label={t('invitePeople.title')}
          onPress={() => navigation.navigate('InvitePeople', { serverId })}
        />
      )}
    </View>
  );
}
