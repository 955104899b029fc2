import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { RoleDot, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { communityLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { DangerRow } from '@shared/components/DangerRow';
import { EditorForm } from '@shared/components/EditorForm';
import { ErrorText } from '@shared/components/ErrorText';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { SelectRow } from '@shared/components/SelectRow';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { createNameSchema } from '@shared/utils/textSchemas';

const CONFIG_ROUTE = '/servers/{serverId}/ticket-config';

export function TicketConfigForm({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const cache = useServerCache(server.id);
  const closeScreen = useCloseScreen();
  const path = { serverId: server.id };
  const tickets = server.channels.filter(({ type }) => type === 'ticket');
  const form = useSubmitForm({
    schema: z.object({
      panelChannelId: z.string().min(1, t('tickets.channelRequired')),
      staffRoleId: z.string().min(1, t('tickets.roleRequired')),
      buttonLabel: createNameSchema(t, communityLimits.buttonLabelLength),
    }),
    defaultValues: server.ticketConfig ?? {
      panelChannelId: '',
      staffRoleId: '',
      buttonLabel: t('tickets.defaultLabel'),
    },
    errorFields: { invalid_name: 'buttonLabel', invalid_text: 'buttonLabel' },
    onSubmit: body => http('put', CONFIG_ROUTE, { path, body }).then(cache.store).then(closeScreen),
  });
  const panel = useController({ control: form.control, name: 'panelChannelId' });
  const staff = useController({ control: form.control, name: 'staffRoleId' });
  const selectionError = (panel.fieldState.error ?? staff.fieldState.error)?.message;

  return (
    <EditorForm
      form={form}
      submitLabel={t(server.ticketConfig ? 'common.save' : 'tickets.enable')}
      footer={
        <>
          {tickets.length > 0 && (
            <ListGroup title={t('tickets.openTickets')}>
              {tickets.map(({ id, name }) => (
                <MenuRow
                  key={id}
                  icon="ticket-confirmation"
                  tone="accent"
                  label={name}
                  onPress={() => navigation.push('Channel', { ...path, channelId: id })}
                />
              ))}
            </ListGroup>
          )}
          {server.ticketConfig && (
            <ListGroup>
              <DangerRow
                icon="power"
                label={t('tickets.disable')}
                title={t('tickets.disableTitle')}
                description={t('tickets.disableDescription')}
                confirmLabel={t('tickets.disableConfirm')}
                perform={() => http('delete', CONFIG_ROUTE, { path }).then(cache.store)}
              />
            </ListGroup>
          )}
        </>
      }
    >
      <Hint icon="ticket-confirmation-outline">{t('tickets.description')}</Hint>
      <View className="gap-2">
        <ListGroup>
          <SelectRow
            icon="pound"
            label={t('tickets.panelChannel')}
            options={server.channels
              .filter(({ type }) => type === 'text')
              .map(({ id, name }) => ({ label: `#${name}`, value: id }))}
            value={panel.field.value}
            onChange={panel.field.onChange}
          />
          <SelectRow
            icon="shield-account"
            label={t('tickets.staffRole')}
            options={server.roles.slice(0, -1).map(({ id, name, color }) => ({
              label: name,
              value: id,
              leading: <RoleDot color={color} />,
            }))}
            value={staff.field.value}
            onChange={staff.field.onChange}
          />
        </ListGroup>
        {selectionError !== undefined && <ErrorText>{selectionError}</ErrorText>}
      </View>
      <TextField control={form.control} name="buttonLabel" label={t('tickets.buttonLabel')} />
    </EditorForm>
  );
}
