import { type ReactElement, type ReactNode, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { type ColorToken, colors, fonts } from '@shared/theme/tokens';
import { parseMarkup, type Span } from '../markup';
import { findMentionLabel } from '../mentions';
import { formatMention } from '../messagePreview';
import type { MessageRowModel } from '../messageRows';

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bodySemiBold },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  hiddenSpoiler: { backgroundColor: colors.surface4, borderRadius: 6 },
  revealedSpoiler: { backgroundColor: colors.surface3 },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    backgroundColor: colors.surface3,
  },
  mention: {
    fontFamily: fonts.bodySemiBold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
    borderRadius: 6,
    paddingHorizontal: 3,
  },
});

/** Rows outlive their components, so a reopened or recycled row is not parsed again. */
const spansByRow = new WeakMap<MessageRowModel, Span[]>();

function getSpans(row: MessageRowModel): Span[] {
  const spans = spansByRow.get(row) ?? parseMarkup(row.content);
  spansByRow.set(row, spans);
  return spans;
}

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
  const spans = getSpans(row);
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
          style={styles.hiddenSpoiler}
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
          isBold && styles.bold,
          isItalic && styles.italic,
          isSpoiler && styles.revealedSpoiler,
          url !== undefined && styles.link,
          type === 'code' && styles.code,
          isMention && findMentionLabel(t, span.text, row.mentions) !== undefined && styles.mention,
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
