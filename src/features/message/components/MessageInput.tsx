import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { limits } from '@shared/api/limits';
import { ErrorText } from '@shared/components/ErrorText';
import { Gradient } from '@shared/components/Gradient';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { inputColorProps, inputTextStyle } from '@shared/components/TextField';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { gradients, radii } from '@shared/theme/tokens';
import { useMentionSuggestions } from '../hooks/useMentionSuggestions';
import { findEditEndIndex, getRemainingLength, normalizeContent } from '../input';
import {
  collectMentions,
  type Draft,
  encodeMentions,
  findMentionQuery,
  NO_MENTIONS,
} from '../mentions';
import type { MessageText } from '../services/Outbox';
import { EmojiButton } from './EmojiButton';
import { MentionSuggestions } from './MentionSuggestions';

/** The counter appears when fewer code points than this remain. */
const COUNTER_THRESHOLD = 200;

interface MessageInputProps {
  channelId: string;
  label: string;
  draft: Draft;
  onChange: (draft: Draft) => void;
  submitIcon: IconName;
  submitLabel: string;
  /** Receives normalized content of a valid length. */
  onSubmit: (text: MessageText) => void;
  /** The input takes the focus whenever this changes to a defined value. */
  focusKey?: string;
  isEmptyAllowed?: boolean;
  isSubmitDisabled?: boolean;
  /** Shown before the input. */
  leading?: ReactNode;
  /** Shown instead of the submit button while submitting is blocked. */
  submitReplacement?: ReactElement;
}

export function MessageInput({
  channelId,
  label,
  draft: { text, mentions },
  onChange,
  submitIcon,
  submitLabel,
  onSubmit,
  focusKey,
  isEmptyAllowed = false,
  isSubmitDisabled = false,
  leading,
  submitReplacement,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<{ start: number; end: number }>(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mentionQuery = findMentionQuery(text, cursorIndex);
  const suggestions = useMentionSuggestions(channelId, mentionQuery);
  // A name that is typed in full is a mention too, once it has been suggested.
  const knownMentions = [mentions, suggestions ?? NO_MENTIONS];
  const draftMentions = collectMentions(text, knownMentions);
  const content = normalizeContent(encodeMentions(text, draftMentions));
  const remainingLength = getRemainingLength(content);
  const canSubmit = (content !== '' || isEmptyAllowed) && remainingLength >= 0 && !isSubmitDisabled;

  useEffect(() => {
    if (focusKey !== undefined) {
      inputRef.current?.focus();
    }
  }, [focusKey]);

  function changeText(nextText: string, nextCursorIndex: number): void {
    setCursorIndex(nextCursorIndex);
    onChange({ text: nextText, mentions: collectMentions(nextText, knownMentions) });
  }

  function insertMention(name: string): void {
    const prefix = `${text.slice(0, text.lastIndexOf('@', cursorIndex - 1))}${name} `;
    changeText(prefix + text.slice(cursorIndex), prefix.length);
    inputRef.current?.focus();
  }

  function insertEmoji(emoji: string): void {
    const { start = text.length, end = text.length } = selectionRef.current ?? {};
    const prefix = text.slice(0, start) + emoji;
    selectionRef.current = { start: prefix.length, end: prefix.length };
    changeText(prefix + text.slice(end), prefix.length);
  }

  return (
    <View className="gap-1.5">
      {suggestions && <MentionSuggestions suggestions={suggestions} onSelect={insertMention} />}
      {remainingLength < 0 && (
        <ErrorText>
          {t('composer.tooLong', { count: -remainingLength, limit: limits.messageLength })}
        </ErrorText>
      )}
      {remainingLength >= 0 && remainingLength < COUNTER_THRESHOLD && (
        <Text variant="caption" color="warning" className="px-1">
          {t('composer.remaining', { count: remainingLength })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {leading}
        <View className="flex-1 flex-row items-end rounded-cardLarge bg-surface2 ps-4">
          <TextInput
            ref={inputRef}
            {...inputColorProps}
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={nextText => changeText(nextText, findEditEndIndex(text, nextText))}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection;
            }}
            multiline
            className="max-h-36 min-h-composer min-w-0 flex-1 py-3.5"
            style={inputTextStyle}
          />
          <EmojiButton onSelect={insertEmoji} />
        </View>
        {submitReplacement ?? (
          <Touchable
            aria-label={submitLabel}
            disabled={!canSubmit}
            onPress={() => onSubmit({ content, mentions: draftMentions })}
            className="h-composer w-composer items-center justify-center rounded-pill bg-surface2"
          >
            {canSubmit && <Gradient colors={gradients.primary} angle={120} radius={radii.pill} />}
            <Icon name={submitIcon} color={canSubmit ? 'onPrimary' : 'textTertiary'} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
