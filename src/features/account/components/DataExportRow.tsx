import type { ReactElement } from 'react';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { ListRow } from '@shared/components/ListRow';
import { useDevice } from '@shared/device/DeviceContext';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';

/** Downloads the account's data as a ZIP archive in the system browser. */
export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { http, apiUrl } = useSession();
  const { browser } = useDevice();
  const download = useAction(async () => {
    const { url } = await http('post', '/me/export', {});
    await browser.open(apiUrl + url);
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      label={t('profile.downloadData')}
      trailing={
        download.isPending ? (
          <LevelMeter height={18} />
        ) : (
          <Icon name="open-in-new" size={20} color="textTertiary" />
        )
      }
      onPress={download.isPending ? undefined : () => download.mutate()}
    />
  );
}
