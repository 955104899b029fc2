import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { botLimits } from '@shared/api/botLimits';
import { ColorPicker } from '@shared/components/ColorPicker';
import { TextField } from '@shared/components/TextField';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { NodeValues } from '../../../flow/nodeForm';
import { ItemList } from './ItemList';
import { VariableField } from './VariableField';

export function CardFields({ control }: { control: Control<NodeValues> }): ReactElement {
  const { t } = useTranslation();
  const color = useController({ control, name: 'card.color' }).field;
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'card.fields' });
  return (
    <>
      <TextField control={control} name="card.title" label={t('builder.fields.cardTitle')} />
      <VariableField
        control={control}
        name="card.description"
        label={t('builder.fields.optional', { label: t('builder.fields.description') })}
      />
      <ColorPicker value={color.value} onChange={color.onChange} />
      <ItemList
        kind="cardFields"
        items={fields}
        maxCount={botLimits.cardFieldCount}
        onAdd={() => append({ name: '', value: '' })}
        onRemove={remove}
        onSwap={swap}
        renderItem={index =>
          (['name', 'value'] as const).map(part => (
            <TextField
              key={part}
              control={control}
              name={`card.fields.${index}.${part}`}
              label={t(`builder.cardFields.${part}`)}
              isLabelInline
            />
          ))
        }
      />
    </>
  );
}
