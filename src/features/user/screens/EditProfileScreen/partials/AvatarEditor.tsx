import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { PicturePicker } from '@shared/components/PicturePicker';
import { TextButton } from '@shared/components/TextButton';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useProfileActions } from '../../../hooks/useProfileActions';

/** Saves a change of the picture at once, independently of the form around it. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { uploadAvatar, removeAvatar } = useProfileActions();
  const upload = useAction(uploadAvatar);

  return (
    <View className="overflow-hidden rounded-cardLarge bg-surface1">
      <View className="h-24">
        <UserBanner user={user} />
      </View>
      <View className="-mt-12 flex-row flex-wrap items-end justify-between gap-x-6 gap-y-2 px-5 pb-5">
        <PicturePicker
          label={t('avatar.choose')}
          isUploading={upload.isPending}
          onPick={upload.mutate}
        >
          <View className="rounded-[32px] bg-surface1 p-1">
            <UserAvatar hasFrame={false} user={user} size={88} />
          </View>
        </PicturePicker>
        {user.appearance?.avatarUrl !== undefined && (
          <ConfirmedAction
            icon="image-remove"
            title={t('avatar.removeTitle')}
            description={t('avatar.removeDescription')}
            confirmLabel={t('common.remove')}
            perform={removeAvatar}
          >
            {askConfirmation => (
              <TextButton color="danger" label={t('avatar.remove')} onPress={askConfirmation} />
            )}
          </ConfirmedAction>
        )}
      </View>
    </View>
  );
}
