import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { communityLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { ActionBar } from '@shared/components/ActionBar';
import { Button } from '@shared/components/Button';
import { ColorPicker } from '@shared/components/ColorPicker';
import { DeleteRow } from '@shared/components/DangerRow';
import { FormDiscardGuard } from '@shared/components/DiscardGuard';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SwitchRow } from '@shared/components/SwitchRow';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { setMembership } from '@shared/utils/setMembership';
import { createNameSchema } from '@shared/utils/textSchemas';
import { rolePermissionGroups } from '../../../permissionGroups';

const ROLE_ROUTE = '/servers/{serverId}/roles/{roleId}';

export function RoleForm({
  server,
  role,
}: {
  server: Schemas['Server'];
  role?: Schemas['Role'];
}): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const serverId = server.id;
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const isEveryone = role?.id === serverId;
  const form = useSubmitForm({
    schema: z.object({
      name: createNameSchema(t, communityLimits.nameLength),
      color: z.string(),
      permissions: z.custom<Schemas['Permission'][]>(),
    }),
    defaultValues: {
      name: role?.name ?? '',
      color: role?.color ?? '',
      permissions: role?.permissions ?? [],
    },
    errorFields: { invalid_name: 'name', invalid_text: 'name' },
    onSubmit: async values => {
      await (role
        ? http('patch', ROLE_ROUTE, {
            path: { serverId, roleId: role.id },
            body: isEveryone ? { permissions: values.permissions } : values,
          })
        : http('post', '/servers/{serverId}/roles', { path: { serverId }, body: values }));
      await cache.refresh();
      closeScreen();
    },
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const { field: color } = useController({ control, name: 'color' });
  const { field: granted } = useController({ control, name: 'permissions' });

  return (
    <>
      <ScrollContent>
        {isEveryone ? (
          <Hint>{t('roles.everyoneHint')}</Hint>
        ) : (
          <>
            <TextField control={control} name="name" label={t('roles.name')} autoFocus={!role} />
            <ColorPicker value={color.value} onChange={color.onChange} />
          </>
        )}
        {rolePermissionGroups.map(({ name, permissions }) => (
          <ListGroup key={name} title={t(`permissionGroups.${name}`)}>
            {permissions.map(permission => (
              <SwitchRow
                key={permission}
                label={t(`permissions.${permission}`)}
                description={
                  server.permissions.includes(permission)
                    ? t(`permissionDescriptions.${permission}`)
                    : t('roles.notHeld')
                }
                value={granted.value.includes(permission)}
                onChange={
                  server.permissions.includes(permission)
                    ? isGranted =>
                        granted.onChange(setMembership(granted.value, permission, isGranted))
                    : undefined
                }
              />
            ))}
          </ListGroup>
        ))}
        {role && !isEveryone && role.botId === undefined && (
          <ListGroup>
            <DeleteRow
              label={t('roles.delete')}
              name={role.name}
              description={t('roles.deleteDescription')}
              perform={() =>
                http('delete', ROLE_ROUTE, { path: { serverId, roleId: role.id } })
                  .then(cache.refresh)
                  .then(closeScreen)
              }
            />
          </ListGroup>
        )}
      </ScrollContent>
      {isDirty && (
        <ActionBar
          label={t('unsaved.changes')}
          error={form.formError ?? (errors.name && t('roles.checkName'))}
        >
          <Button
            isCompact
            label={t(form.canRetry ? 'common.retry' : 'common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
            className="min-w-[88px]"
          />
        </ActionBar>
      )}
      <FormDiscardGuard control={control} />
    </>
  );
}
