import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '@shared/components/TextButton';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ArrangeButtonProps {
  isArranging: boolean;
  onChange: (isArranging: boolean) => void;
}

/** The header action that shows and hides the `MoveControls` of a list. */
export function ArrangeButton({ isArranging, onChange }: ArrangeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pe-3">
      <TextButton
        label={t(isArranging ? 'common.done' : 'reorder.start')}
        onPress={() => onChange(!isArranging)}
      />
    </View>
  );
}
