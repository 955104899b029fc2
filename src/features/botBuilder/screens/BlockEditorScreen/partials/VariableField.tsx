import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { TextField } from '@shared/components/TextField';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { NodeValues } from '../../../flow/nodeForm';
import { SuggestionRow } from './SuggestionRow';

const VARIABLES: Schemas['FlowVariable'][] = [
  'user',
  'server',
  'channel',
  'choice',
  'text',
  'target',
];

interface VariableFieldProps {
  control: Control<NodeValues>;
  name: 'text' | 'card.description';
  label: string;
}

/** A text with chips that insert a variable at the cursor. */
export function VariableField({ control, name, label }: VariableFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function insertVariable(token: string): void {
    const { start, end } = selection ?? { start: value.length, end: value.length };
    onChange(value.slice(0, start) + token + value.slice(end));
    setSelection({ start: start + token.length, end: start + token.length });
  }

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name={name}
        label={label}
        multiline
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
      <SuggestionRow
        suggestions={VARIABLES.map(variable => ({
          label: t(`builder.variables.${variable}`),
          value: `{${variable}}`,
        }))}
        onSelect={insertVariable}
      />
    </View>
  );
}
