import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';
import { gameGradients } from '@shared/theme/tokens';
import { selectByHash } from '@shared/utils/text';
import { formatSize } from '../formatSize';
import { useAttachmentRenewal } from '../hooks/useAttachmentRenewal';

interface FileCardProps {
  channelId: string;
  file: Schemas['Attachment'];
  onLongPress: () => void;
}

/** An attachment other than an image. A press hands it to the system, which plays or downloads it. */
export function FileCard({ channelId, file, onLongPress }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useSession();
  const renewAttachment = useAttachmentRenewal(channelId);
  const opening = useAction(async () => {
    const { url } = await renewAttachment(file.id);
    await Linking.openURL(apiUrl + url);
  });
  const isVideo = file.kind === 'video';
  return (
    <Touchable
      aria-label={t(isVideo ? 'attachment.play' : 'attachment.open', { name: file.name })}
      aria-busy={opening.isPending}
      onPress={() => opening.mutate()}
      onLongPress={onLongPress}
      className="w-full overflow-hidden rounded-input bg-surface2"
    >
      {isVideo && <VideoCover attachmentId={file.id} isOpening={opening.isPending} />}
      <View className="flex-row items-center gap-3 px-3 py-2.5">
        {!isVideo && (
          <View className="h-touch w-touch items-center justify-center rounded-control bg-primaryContainer">
            <Icon
              name={file.kind === 'audio' ? 'play' : 'file-download-outline'}
              size={26}
              color="primary"
            />
          </View>
        )}
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="caption" color="textTertiary">
            {`${t(`attachment.kind.${file.kind}`)} · ${formatSize(t, file.sizeBytes)}`}
          </Text>
        </View>
        <Icon name="open-in-new" size={18} color="textTertiary" />
      </View>
    </Touchable>
  );
}

interface VideoCoverProps {
  attachmentId: string;
  isOpening: boolean;
}

function VideoCover({ attachmentId, isOpening }: VideoCoverProps): ReactElement {
  return (
    <View className="h-32 items-center justify-center overflow-hidden">
      <Gradient colors={selectByHash<readonly string[]>(attachmentId, gameGradients)} angle={150} />
      <View className="absolute h-52 w-52 rounded-pill bg-text/5" />
      <View className="absolute h-28 w-28 rounded-pill bg-text/10" />
      <View className="h-14 w-14 items-center justify-center rounded-pill bg-surface0/70">
        {isOpening ? <LevelMeter color="text" /> : <Icon name="play" size={34} color="text" />}
      </View>
    </View>
  );
}
