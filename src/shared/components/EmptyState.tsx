import type { ReactElement, ReactNode } from 'react';
import type { IconName } from './Icon';
import { StateView } from './StateView';
import { IconTile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyState({ icon, ...content }: EmptyStateProps): ReactElement {
  return (
    <StateView illustration={<IconTile icon={icon} color="violet" size={56} />} {...content} />
  );
}
