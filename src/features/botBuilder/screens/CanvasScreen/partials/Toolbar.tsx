import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@shared/components/IconButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { shadows } from '@shared/theme/tokens';
import { useFlowEditor } from '../../../hooks/useFlowEditor';

interface ToolbarProps {
  isFitted: boolean;
  onToggleFit: () => void;
  onOpenMenu: () => void;
}

export function Toolbar({ isFitted, onToggleFit, onOpenMenu }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { undoChange } = useFlowEditor();
  return (
    <View
      className="absolute bottom-3 end-3 rounded-pill bg-surface2"
      style={{ boxShadow: shadows.floating }}
    >
      {undoChange && (
        <IconButton
          icon="undo"
          color="textSecondary"
          label={t('builder.undo')}
          onPress={undoChange}
        />
      )}
      <IconButton
        icon={isFitted ? 'magnify-plus-outline' : 'fit-to-screen-outline'}
        color="textSecondary"
        label={t(isFitted ? 'builder.zoomIn' : 'builder.fit')}
        onPress={onToggleFit}
      />
      <IconButton
        icon="dots-horizontal"
        color="textSecondary"
        label={t('builder.more')}
        onPress={onOpenMenu}
      />
    </View>
  );
}
