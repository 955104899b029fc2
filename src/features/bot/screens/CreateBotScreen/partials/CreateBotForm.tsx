import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { EditorForm } from '@shared/components/EditorForm';
import { ListGroup } from '@shared/components/ListGroup';
import { SelectableCard } from '@shared/components/SelectableCard';
import { SelectRow } from '@shared/components/SelectRow';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { templateTiles } from '../../../appearance';
import { ProfileFields } from '../../../components/ProfileFields';
import { useRefreshBots } from '../../../hooks/useBots';
import { createProfileSchema, profileErrorFields } from '../../../input';

const KINDS = [
  { value: 'flow', icon: 'puzzle', color: 'violet' },
  { value: 'code', icon: 'code-braces', color: 'cyan' },
] as const;
const TEMPLATES = Object.keys(templateTiles) as Schemas['BotTemplate'][];

interface CreateBotFormProps {
  initialTemplate?: Schemas['BotTemplate'];
  onCreated: (result: Schemas['BotCreationResult']) => void;
}

export function CreateBotForm({ initialTemplate, onCreated }: CreateBotFormProps): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const refreshBots = useRefreshBots();
  const [clientId] = useState(() => createUuid());
  const [kind, setKind] = useState<Schemas['BotKind']>('flow');
  const [template, setTemplate] = useState(initialTemplate);
  const form = useSubmitForm({
    schema: createProfileSchema(t),
    defaultValues: { name: '', description: '' },
    errorFields: profileErrorFields,
    onSubmit: async profile => {
      const result = await http('post', '/bots', {
        body: { ...profile, clientId, kind, template: kind === 'flow' ? template : undefined },
      });
      void refreshBots();
      onCreated(result);
    },
  });

  return (
    <EditorForm form={form} submitLabel={t('bots.create')}>
      <View role="radiogroup" aria-label={t('bots.kind')} className="flex-row gap-2">
        {KINDS.map(({ value, icon, color }) => (
          <SelectableCard
            key={value}
            label={t(`bots.kinds.${value}`)}
            isSelected={kind === value}
            onSelect={() => setKind(value)}
            className="flex-1 gap-1 p-3.5"
          >
            <IconTile icon={icon} color={color} size={44} />
            <Text variant="titleSmall" className="mt-1 text-center">
              {t(`bots.kinds.${value}`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary" className="grow text-center">
              {t(`bots.kindDescriptions.${value}`)}
            </Text>
          </SelectableCard>
        ))}
      </View>
      <ProfileFields control={form.control} />
      {kind === 'flow' && (
        <ListGroup>
          <SelectRow<Schemas['BotTemplate'] | undefined>
            icon="content-copy"
            label={t('bots.startFrom')}
            options={[
              {
                label: t('bots.blank'),
                value: undefined,
                leading: <IconTile icon="plus" color="slate" size={32} />,
              },
              ...TEMPLATES.map(value => ({
                label: t(`bots.templates.${value}`),
                value,
                leading: <IconTile {...templateTiles[value]} size={32} />,
              })),
            ]}
            value={template}
            onChange={setTemplate}
          />
        </ListGroup>
      )}
    </EditorForm>
  );
}
