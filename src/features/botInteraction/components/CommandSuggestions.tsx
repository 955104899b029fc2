import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ErrorText } from '@shared/components/ErrorText';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';
import { parseCommandInput } from '../commands';
import type { Commands } from '../hooks/useCommands';

interface CommandSuggestionsProps {
  commands: Commands;
  draftText: string;
  /** Receives the draft's text with the selected command. */
  onChangeText: (text: string) => void;
}

export function CommandSuggestions({
  commands: { suggestions, retry, preferBot },
  draftText,
  onChangeText,
}: CommandSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (retry) {
    return (
      <View className="flex-row items-center gap-2 px-1">
        <View className="flex-1">
          <ErrorText>{t('botInteraction.commandsFailed')}</ErrorText>
        </View>
        <TextButton label={t('common.retry')} onPress={retry} />
      </View>
    );
  }
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="mb-1.5 max-h-[200px] grow-0 rounded-card bg-surface2"
    >
      {suggestions.map(({ bot, name, description }) => (
        <Touchable
          key={`${bot.id}/${name}`}
          aria-label={t('botInteraction.selectCommand', { name, botName: bot.username })}
          accessibilityHint={description}
          onPress={() => {
            preferBot(bot.id);
            onChangeText(`/${name} ${parseCommandInput(draftText)?.text ?? ''}`);
          }}
          className="min-h-[52px] flex-row items-center gap-3 px-3 py-1.5"
        >
          <UserAvatar user={bot} size={32} />
          <View className="flex-1">
            <Text variant="labelStrong" numberOfLines={1}>
              /{name}
            </Text>
            {description !== '' && (
              <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
                {description}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textTertiary" numberOfLines={1} className="max-w-[35%]">
            {bot.username}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
