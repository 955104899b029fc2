import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { StateView } from '@shared/components/StateView';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { isThreadType } from '../buildDirectChannel';

interface ChannelStartProps {
  channel: Schemas['Channel'];
  isEmpty: boolean;
}

export function ChannelStart({
  channel: { type, name },
  isEmpty,
}: ChannelStartProps): ReactElement {
  const { t } = useTranslation();
  const isThread = isThreadType(type);
  const namespace = isThread ? 'conversation' : 'channel';
  return (
    <StateView
      illustration={<IconTile icon={isThread ? 'chat' : 'pound'} color="blue" size={56} />}
      title={t(`${namespace}.startTitle`, { name })}
      description={t(`${namespace}.${isEmpty ? 'emptyDescription' : 'startDescription'}`)}
    />
  );
}
