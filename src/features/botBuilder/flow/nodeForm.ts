import type { TFunction } from 'i18next';
import { z } from 'zod';
import { botLimits } from '@shared/api/botLimits';
import { communityLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { countCodePoints, normalizeIdentifier } from '@shared/utils/text';
import { createNameSchema, createTextSchema } from '@shared/utils/textSchemas';
import { catalog, type FieldName, listFieldNames, type NodeType } from './catalog';
import { DEFAULT_MUTE_SECONDS } from './createNode';
import type { Block, FlowNode, Trigger } from './tree';

/** `choice` holds what the editor leaves unchanged: the id and the blocks. */
export interface ChoiceValues {
  choice: Schemas['FlowChoice'];
  label: string;
  style?: Schemas['ButtonStyle'];
}

/** The values of the block editor. It shows and saves only the fields of the node's type. */
export interface NodeValues extends Record<
  Exclude<FieldName, 'card' | 'buttons' | 'options' | 'durationSec'>,
  string
> {
  card: Required<Schemas['Card']>;
  buttons: ChoiceValues[];
  options: ChoiceValues[];
  durationSec: number;
}

function splitKeywords(text: string): string[] {
  const keywords = text.split(/[,，、،\n]/).map(keyword => keyword.trim());
  return [...new Set(keywords.filter(keyword => keyword !== ''))];
}

export function getChoiceValues(choice: Schemas['FlowChoice']): ChoiceValues {
  return { choice, label: choice.label, style: choice.style };
}

export function getNodeValues(node: FlowNode): NodeValues {
  const fields: Partial<Omit<Trigger, 'type'> & Omit<Block, 'type'>> = node;
  return {
    command: fields.command ?? '',
    description: fields.description ?? '',
    keywords: fields.keywords?.join('\n') ?? '',
    componentId: fields.componentId ?? '',
    text: fields.text ?? '',
    card: { title: '', description: '', color: '', fields: [], ...fields.card },
    buttons: fields.buttons?.map(getChoiceValues) ?? [],
    options: fields.options?.map(getChoiceValues) ?? [],
    placeholder: fields.placeholder ?? '',
    roleName: fields.roleName ?? '',
    channelName: fields.channelName ?? '',
    durationSec: fields.durationSec ?? DEFAULT_MUTE_SECONDS,
  };
}

export function applyNodeValues(node: FlowNode, values: NodeValues): FlowNode {
  const getChoice = ({ choice, label, style }: ChoiceValues): Schemas['FlowChoice'] => ({
    ...choice,
    label,
    style,
  });
  const fields = {
    ...values,
    keywords: splitKeywords(values.keywords),
    card: { ...values.card, color: values.card.color || undefined },
    buttons: values.buttons.map(getChoice),
    options: values.options.map(getChoice),
  };
  const entries = listFieldNames(node.type).map(
    name => [name, fields[name] === '' ? undefined : fields[name]] as const,
  );
  return { ...node, ...Object.fromEntries(entries) };
}

export function createNodeSchema(t: TFunction, type: NodeType): z.ZodType<NodeValues, NodeValues> {
  const { fields, category } = catalog[type];
  const isRequired = (name: FieldName): boolean => fields[name] === 'required';
  const requireText = (name: FieldName, schema: z.ZodString): z.ZodString =>
    isRequired(name) ? schema.min(1, t('form.required')) : schema;
  const choices = z.array(
    z.object({
      choice: z.custom<Schemas['FlowChoice']>(),
      label: createNameSchema(t, botLimits.componentLabelLength),
      style: z.enum(['primary', 'secondary', 'danger']).optional(),
    }),
  );
  const cardField = createNameSchema(t, botLimits.cardFieldLength);
  const textLimit =
    category === 'moderation' ? communityLimits.reasonLength : botLimits.flowTextLength;
  const nameText = createTextSchema(t, communityLimits.nameLength);

  return z.object({
    command: z
      .string()
      .overwrite(text => normalizeIdentifier(text).toLowerCase().replace(/^\//, ''))
      .refine(
        name =>
          !isRequired('command') ||
          (/^[a-z0-9_-]+$/.test(name) && name.length <= botLimits.commandNameLength),
        t('builder.fields.commandInvalid', { limit: botLimits.commandNameLength }),
      ),
    description: createTextSchema(t, botLimits.commandDescriptionLength),
    keywords: requireText(
      'keywords',
      z.string().overwrite(text => splitKeywords(text).join('\n')),
    )
      .refine(
        text => splitKeywords(text).length <= botLimits.keywordCount,
        t('builder.fields.tooManyKeywords', { limit: botLimits.keywordCount }),
      )
      .refine(
        text => splitKeywords(text).every(word => countCodePoints(word) <= botLimits.keywordLength),
        t('builder.fields.keywordTooLong', { limit: botLimits.keywordLength }),
      ),
    componentId: requireText('componentId', z.string()),
    text: requireText('text', createTextSchema(t, textLimit)),
    card: z.object({
      title: requireText('card', createTextSchema(t, botLimits.cardTitleLength)),
      description: createTextSchema(t, botLimits.flowTextLength),
      color: z.string(),
      fields: z.array(z.object({ name: cardField, value: cardField })),
    }),
    buttons: choices,
    options: choices,
    placeholder: createTextSchema(t, botLimits.componentLabelLength),
    roleName: requireText(
      'roleName',
      nameText.overwrite(name => name.replace(/^@\s*/, '')),
    ),
    channelName: requireText(
      'channelName',
      nameText.overwrite(name => name.replace(/^#\s*/, '')),
    ),
    durationSec: z.number(),
  });
}
