import { type ReactElement, useState } from 'react';
import { useServerList } from '@features/server';
import { Avatar } from '@shared/components/Avatar';
import { MenuRow } from '@shared/components/MenuRow';
import { OptionSheet } from '@shared/components/OptionSheet';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';

/** A row of a `ListGroup` that asks to which of the user's servers a bot is added. */
export function AddToServerRow({
  onSelect,
}: {
  onSelect: (serverId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const servers = useServerList().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="plus"
        label={t('bots.addToServer')}
        onPress={() =>
          servers.length > 0 ? setIsOpen(true) : showToast(t('bots.noServers'), 'notice')
        }
      />
      {isOpen && (
        <OptionSheet
          title={t('bots.chooseServer')}
          options={servers.map(({ id, name, iconUrl }) => ({
            label: name,
            value: id,
            leading: <Avatar id={id} name={name} imageUrl={iconUrl} size={32} />,
          }))}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
