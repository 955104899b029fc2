import { type ReactElement, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { AttachmentImage } from './AttachmentImage';
import { FileCard } from './FileCard';
import { ImageViewer } from './ImageViewer';

type Attachment = Schemas['Attachment'];

const LIST_WIDTH = 252;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 3;
const GRID_CELL_STYLE: ViewStyle = { width: '49%', aspectRatio: 1 };

interface AttachmentListProps {
  channelId: string;
  attachments: readonly Attachment[];
  onLongPress: () => void;
}

/** The attachments of a message: a grid of thumbnails, then a card for each other file. */
export function AttachmentList({
  channelId,
  attachments,
  onLongPress,
}: AttachmentListProps): ReactElement | null {
  const { t } = useTranslation();
  const [viewedId, setViewedId] = useState<string>();
  const images = attachments.filter(({ kind }) => kind === 'image');
  const files = attachments.filter(({ kind }) => kind !== 'image');
  const viewedIndex = images.findIndex(({ id }) => id === viewedId);
  if (attachments.length === 0) {
    return null;
  }
  return (
    <View
      className="max-w-full flex-row flex-wrap justify-between gap-y-1 pt-1"
      style={{ width: LIST_WIDTH }}
    >
      {images.map(image => (
        <Touchable
          key={image.id}
          aria-label={t('attachment.open', { name: image.name })}
          onPress={() => setViewedId(image.id)}
          onLongPress={onLongPress}
          className="overflow-hidden rounded-input bg-surface2"
          style={images.length === 1 ? getSingleImageStyle(image) : GRID_CELL_STYLE}
        >
          <AttachmentImage
            key={image.url}
            channelId={channelId}
            attachment={image}
            variant="thumbnail"
          />
        </Touchable>
      ))}
      {files.map(file => (
        <FileCard key={file.id} channelId={channelId} file={file} onLongPress={onLongPress} />
      ))}
      {viewedIndex >= 0 && (
        <ImageViewer
          channelId={channelId}
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedId(undefined)}
        />
      )}
    </View>
  );
}

function getSingleImageStyle({ width = 1, height = 1 }: Attachment): ViewStyle {
  return {
    width: '100%',
    aspectRatio: Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, width / height)),
  };
}
