import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';
import { useAttachmentRenewal } from '../hooks/useAttachmentRenewal';

interface AttachmentImageProps {
  channelId: string;
  attachment: Schemas['Attachment'];
  variant: Schemas['AttachmentVariant'];
}

/**
 * Fills its parent. The URL of a cached message can have expired, so a failed load renews it once.
 * Give it `attachment.url` as its key.
 */
export function AttachmentImage({
  channelId,
  attachment,
  variant,
}: AttachmentImageProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useSession();
  const renewAttachment = useAttachmentRenewal(channelId);
  const renewal = useMutation({ mutationFn: () => renewAttachment(attachment.id) });
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const { url, thumbnailUrl = url } = renewal.data ?? attachment;

  if (hasRetryFailed || renewal.isError) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-2">
        <Icon name="image-off-outline" color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {t('common.loadFailed')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      key={String(renewal.isSuccess)}
      testID={`attachment-${variant}`}
      source={{ uri: apiUrl + (variant === 'thumbnail' ? thumbnailUrl : url) }}
      resizeMode={variant === 'thumbnail' ? 'cover' : 'contain'}
      onError={() =>
        renewal.isSuccess ? setHasRetryFailed(true) : renewal.isIdle && renewal.mutate()
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
