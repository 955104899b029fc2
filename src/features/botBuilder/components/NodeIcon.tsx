import type { ReactElement } from 'react';
import { IconTile } from '@shared/components/Tile';
import { catalog, type NodeType } from '../flow/catalog';

export function NodeIcon({ type, size }: { type: NodeType; size: number }): ReactElement {
  const { icon, color } = catalog[type];
  return <IconTile icon={icon} color={color} size={size} />;
}
