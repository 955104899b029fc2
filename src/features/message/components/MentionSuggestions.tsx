import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EVERYONE } from '../mentions';

interface MentionSuggestionsProps {
  suggestions: Schemas['MentionSuggestions'];
  /** Receives the name with its `@`. */
  onSelect: (name: string) => void;
}

export function MentionSuggestions({
  suggestions,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const options = [
    ...suggestions.users.map(({ user, nickname }) => ({
      key: user.id,
      name: `@${user.username}`,
      detail: nickname,
      picture: <UserAvatar user={user} size={28} />,
    })),
    ...suggestions.roles.map(({ id, name, color }) => ({
      key: id,
      name: `@${name}`,
      detail: t('mention.role'),
      picture: <Icon name="shield-account" tint={color} />,
    })),
  ];
  if (suggestions.isEveryoneSuggested) {
    options.push({
      key: EVERYONE,
      name: EVERYONE,
      detail: t('mention.everyone'),
      picture: <Icon name="bullhorn" />,
    });
  }
  if (options.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-[200px] rounded-card bg-surface2"
    >
      {options.map(({ key, name, detail, picture }) => (
        <Touchable
          key={key}
          aria-label={t('mention.select', { name })}
          onPress={() => onSelect(name)}
          className="min-h-touch flex-row items-center gap-3 px-3"
        >
          <View className="w-7 items-center">{picture}</View>
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text
            variant="bodySmall"
            color="textTertiary"
            numberOfLines={1}
            className="flex-1 text-right"
          >
            {detail}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
