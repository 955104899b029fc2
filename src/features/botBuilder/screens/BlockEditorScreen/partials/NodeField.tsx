import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { ChipGroup } from '@shared/components/ChipGroup';
import { TextField } from '@shared/components/TextField';
import {
  DAY_SECONDS,
  formatDuration,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from '@shared/i18n/formatDuration';
import { useTranslation } from '@shared/i18n/useTranslation';
import { catalog, type FieldName, type NodeType } from '../../../flow/catalog';
import { DEFAULT_MUTE_SECONDS } from '../../../flow/createNode';
import type { NodeValues } from '../../../flow/nodeForm';
import { CardFields } from './CardFields';
import { ChoiceList } from './ChoiceList';
import { ComponentField } from './ComponentField';
import { NameField } from './NameField';
import { VariableField } from './VariableField';

const MUTE_PRESETS = [
  MINUTE_SECONDS,
  DEFAULT_MUTE_SECONDS,
  HOUR_SECONDS,
  DAY_SECONDS,
  7 * DAY_SECONDS,
  30 * DAY_SECONDS,
];

interface NodeFieldProps {
  control: Control<NodeValues>;
  type: NodeType;
  name: FieldName;
}

export function NodeField({ control, type, name }: NodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const isOptional = catalog[type].fields[name] === 'optional';
  const markOptional = (label: string): string =>
    isOptional ? t('builder.fields.optional', { label }) : label;

  switch (name) {
    case 'command':
    case 'keywords':
      return (
        <TextField
          control={control}
          name={name}
          label={t(`builder.fields.${name}`)}
          hint={t(`builder.fields.${name}Hint`)}
          icon={name === 'command' ? 'slash-forward' : undefined}
          multiline={name === 'keywords'}
          autoCapitalize="none"
          autoCorrect={false}
        />
      );
    case 'description':
      return (
        <TextField
          control={control}
          name={name}
          label={markOptional(t('builder.fields.description'))}
        />
      );
    case 'componentId':
      return <ComponentField control={control} isMenu={type === 'menuChoice'} />;
    case 'text': {
      const isReason = catalog[type].category === 'moderation';
      const label = markOptional(t(isReason ? 'builder.fields.reason' : 'builder.fields.text'));
      return <VariableField control={control} name={name} label={label} />;
    }
    case 'card':
      return <CardFields control={control} />;
    case 'buttons':
    case 'options':
      return <ChoiceList control={control} name={name} minCount={isOptional ? 0 : 1} />;
    case 'placeholder':
      return <PlaceholderField control={control} />;
    case 'roleName':
    case 'channelName':
      return (
        <NameField
          control={control}
          name={name}
          label={markOptional(t(`builder.fields.${name}`))}
          hint={t(isOptional ? 'builder.fields.defaultChannelHint' : `builder.fields.${name}Hint`)}
        />
      );
    case 'durationSec':
      return <DurationField control={control} />;
  }
}

function PlaceholderField({ control }: Pick<NodeFieldProps, 'control'>): ReactElement | null {
  const { t } = useTranslation();
  const hasMenu = useWatch({ control, name: 'options' }).length > 0;
  return hasMenu ? (
    <TextField
      control={control}
      name="placeholder"
      label={t('builder.fields.placeholder')}
      placeholder={t('botInteraction.choose')}
    />
  ) : null;
}

function DurationField({ control }: Pick<NodeFieldProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'durationSec' }).field;
  return (
    <ChipGroup
      label={t('mute.duration')}
      options={[...new Set([...MUTE_PRESETS, value])].map(seconds => ({
        label: formatDuration(t, seconds),
        value: seconds,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
