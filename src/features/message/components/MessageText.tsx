import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Linking, Platform, type TextStyle } from 'react-native';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { type ColorToken, colors, fonts } from '@shared/theme/tokens';
import { parseMarkup, type Span } from '../markup';
import { findMentionLabel } from '../mentions';
import { formatMention } from '../messagePreview';
import type { MessageRowModel } from '../messageRows';

const CODE_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  backgroundColor: colors.surface3,
};
const MENTION_STYLE: TextStyle = {
  fontFamily: fonts.bodySemiBold,
  color: colors.primary,
  backgroundColor: colors.primaryContainer,
  borderRadius: 6,
  paddingHorizontal: 3,
};

interface MessageTextProps {
  row: MessageRowModel;
  numberOfLines?: number;
  /** The text lies on the blue bubble, where only the brightest colour has enough contrast. */
  isOnAccent?: boolean;
}

/** The formatted content of a row. */
export function MessageText({
  row,
  numberOfLines,
  isOnAccent,
}: MessageTextProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  // The list recycles this component, so the state names the row whose spoilers are shown.
  const [revealedKey, setRevealedKey] = useState<string>();
  const spans = useMemo(() => parseMarkup(row.content), [row.content]);
  const isPending = row.entry !== undefined && row.entry.operation.type !== 'react';
  const color: ColorToken =
    (isPending || row.message?.filtered) && !isOnAccent ? 'textTertiary' : 'text';

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('message.openFailed'), 'error'));
  }

  function renderSpan(span: Span, index: number): ReactNode {
    const { type, url, isBold, isItalic, isSpoiler } = span;
    if (isSpoiler && revealedKey !== row.key) {
      return spans[index - 1]?.isSpoiler ? null : (
        <Text
          key={index}
          role="button"
          aria-label={t('message.showSpoiler')}
          variant="labelSmall"
          color="textSecondary"
          onPress={() => setRevealedKey(row.key)}
          style={{ backgroundColor: colors.surface4, borderRadius: 6 }}
        >
          {`\u00A0\u00A0${t('message.spoiler')}\u00A0\u00A0`}
        </Text>
      );
    }
    if (type === 'text' && url === undefined && !isBold && !isItalic && !isSpoiler) {
      return span.text;
    }
    const isMention = type === 'mention';
    return (
      <Text
        key={index}
        role={url === undefined ? undefined : 'link'}
        color={url === undefined || isOnAccent ? color : 'primary'}
        onPress={url === undefined ? undefined : () => openLink(url)}
        style={[
          isBold && { fontFamily: fonts.bodySemiBold },
          isItalic && { fontStyle: 'italic' },
          isSpoiler && { backgroundColor: colors.surface3 },
          url !== undefined && { textDecorationLine: 'underline' },
          type === 'code' && CODE_STYLE,
          isMention && findMentionLabel(t, span.text, row.mentions) !== undefined && MENTION_STYLE,
        ]}
      >
        {isMention ? formatMention(t, span.text, row.mentions) : span.text}
      </Text>
    );
  }

  if (row.content === '') {
    return null;
  }
  return (
    <Text testID="message-content" color={color} numberOfLines={numberOfLines}>
      {spans.map(renderSpan)}
      {row.message?.editedAt !== undefined && (
        <Text variant="caption" color={isOnAccent ? 'text' : 'textTertiary'}>
          {' '}
          {t('message.edited')}
        </Text>
      )}
    </Text>
  );
}
