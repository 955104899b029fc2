import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { ErrorText } from '@shared/components/ErrorText';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { Uploads } from '../hooks/useUploads';
import type { Upload } from '../services/UploadQueue';
import { AttachmentImage } from './AttachmentImage';

/** The files that wait above the composer. */
export function UploadTray({ uploads }: { uploads: Uploads }): ReactElement | null {
  const { t } = useTranslation();
  const failure = uploads.items.find(item => item.failure)?.failure;
  if (uploads.items.length === 0) {
    return null;
  }
  return (
    <View className="gap-1.5 pb-2">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {uploads.items.map(upload => (
          <UploadTile
            key={upload.id}
            upload={upload}
            onRetry={() => uploads.retryUpload(upload)}
            onRemove={() => uploads.removeUpload(upload.id)}
          />
        ))}
      </ScrollView>
      {failure && <ErrorText>{describeFailure(t, failure)}</ErrorText>}
    </View>
  );
}

interface UploadTileProps {
  upload: Upload;
  onRetry: () => void;
  onRemove: () => void;
}

function UploadTile({ upload, onRetry, onRemove }: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const { name, attachment, failure } = upload;
  const percent = Math.round(upload.progress * 100);
  return (
    <View className="me-2 h-24 w-24 items-center justify-center overflow-hidden rounded-input bg-surface2">
      <UploadPreview upload={upload} />
      {failure && (
        <Touchable
          aria-label={t('attachment.retry', { name })}
          onPress={onRetry}
          className="absolute inset-0 items-center justify-end bg-scrim pb-2.5"
        >
          <Icon name="refresh" color="danger" />
          <Text variant="labelSmall" color="danger">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
      {!failure && !attachment && (
        <View
          accessible
          role="progressbar"
          aria-label={t('attachment.uploading', { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="absolute inset-0 justify-end bg-scrim p-2.5"
        >
          <View className="h-1.5 overflow-hidden rounded-pill bg-surface4">
            <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
          </View>
        </View>
      )}
      <Touchable
        aria-label={t('attachment.remove', { name })}
        onPress={onRemove}
        className="absolute end-0 top-0 h-touch w-touch items-end p-1.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-pill bg-surface0">
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

function UploadPreview({ upload }: { upload: Upload }): ReactElement {
  const { channelId, name, file, attachment } = upload;
  if (file && !file.type.startsWith('video/')) {
    return <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />;
  }
  if (attachment?.kind === 'image') {
    return <AttachmentImage channelId={channelId} attachment={attachment} variant="thumbnail" />;
  }
  return (
    <View className="items-center gap-1 px-2 pt-3">
      <Icon name="movie-play-outline" size={32} color="primary" />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}
