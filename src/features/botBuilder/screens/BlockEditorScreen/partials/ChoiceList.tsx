import { type ReactElement, useState } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { botLimits } from '@shared/api/botLimits';
import type { Schemas } from '@shared/api/types';
import { ChipGroup } from '@shared/components/ChipGroup';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { TextField } from '@shared/components/TextField';
import { useTranslation } from '@shared/i18n/useTranslation';
import { createChoice } from '../../../flow/createNode';
import { getChoiceValues, type NodeValues } from '../../../flow/nodeForm';
import { ItemList } from './ItemList';

const STYLES: Schemas['ButtonStyle'][] = ['primary', 'secondary', 'danger'];

interface ChoiceListProps {
  control: Control<NodeValues>;
  name: 'buttons' | 'options';
  minCount: number;
}

export function ChoiceList({ control, name, minCount }: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control, name });
  const [removedIndex, setRemovedIndex] = useState<number>();
  const isButtonList = name === 'buttons';
  const newStyle = isButtonList && fields.length === 0 ? 'primary' : undefined;
  return (
    <>
      <ItemList
        kind={name}
        items={fields}
        minCount={minCount}
        maxCount={isButtonList ? botLimits.buttonCount : botLimits.menuOptionCount}
        onAdd={() => append(getChoiceValues(createChoice('', newStyle)))}
        onRemove={index =>
          fields[index]?.choice.blocks.length ? setRemovedIndex(index) : remove(index)
        }
        onSwap={swap}
        renderItem={(index, itemName) => (
          <>
            <TextField
              control={control}
              name={`${name}.${index}.label`}
              label={itemName}
              isLabelInline
              placeholder={t('builder.fields.label')}
            />
            {isButtonList && (
              <Controller
                control={control}
                name={`buttons.${index}.style`}
                render={({ field }) => (
                  <ChipGroup
                    label={t('builder.fields.style')}
                    options={STYLES.map(value => ({ label: t(`builder.styles.${value}`), value }))}
                    value={field.value ?? 'secondary'}
                    onChange={field.onChange}
                  />
                )}
              />
            )}
          </>
        )}
      />
      {removedIndex !== undefined && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('common.deleteTitle', { name: fields[removedIndex]?.label })}
          description={t('builder.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            remove(removedIndex);
            setRemovedIndex(undefined);
          }}
          onCancel={() => setRemovedIndex(undefined)}
        />
      )}
    </>
  );
}
