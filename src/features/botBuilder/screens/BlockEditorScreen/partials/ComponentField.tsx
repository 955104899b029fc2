import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorText } from '@shared/components/ErrorText';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { SelectRow } from '@shared/components/SelectRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { describeNode } from '../../../flow/describeNode';
import type { NodeValues } from '../../../flow/nodeForm';
import { listBlocks } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';

interface ComponentFieldProps {
  control: Control<NodeValues>;
  isMenu: boolean;
}

/** Chooses the button, option or menu of this flow that fires a trigger. */
export function ComponentField({ control, isMenu }: ComponentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { flow } = useFlowEditor();
  const { field, fieldState } = useController({ control, name: 'componentId' });
  const kind = isMenu ? 'options' : 'buttons';
  const options = listBlocks(flow).flatMap(block => {
    const choices = (block[kind] ?? []).map(({ id, label }) => ({ label, value: id }));
    const anyOption = {
      label: t('builder.anyOptionOf', { name: describeNode(t, flow, block) }),
      value: block.id,
    };
    return isMenu && choices.length > 0 ? [anyOption, ...choices] : choices;
  });
  return (
    <View className="gap-2">
      {options.length === 0 ? (
        <Hint>{t(`builder.${kind}.missing`)}</Hint>
      ) : (
        <ListGroup>
          <SelectRow
            icon={isMenu ? 'form-dropdown' : 'gesture-tap-button'}
            label={t(`builder.${kind}.select`)}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        </ListGroup>
      )}
      {fieldState.error && <ErrorText>{t('builder.problems.component_missing')}</ErrorText>}
    </View>
  );
}
