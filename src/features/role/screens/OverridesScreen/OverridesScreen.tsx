import { type ReactElement, useState } from 'react';
import { ServerScreen, useServer } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { ActionBar } from '@shared/components/ActionBar';
import { Button } from '@shared/components/Button';
import { DiscardGuard } from '@shared/components/DiscardGuard';
import { Hint } from '@shared/components/Hint';
import { MissingState } from '@shared/components/MissingState';
import { QueryView } from '@shared/components/QueryView';
import { ScrollContent } from '@shared/components/ScrollContent';
import { TextButton } from '@shared/components/TextButton';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useOverrideEditor } from '../../hooks/useOverrideEditor';
import { listChannelPermissionGroups } from '../../permissionGroups';
import { OverrideGroup } from './partials/OverrideGroup';
import { TargetChips } from './partials/TargetChips';
import { TargetPicker } from './partials/TargetPicker';

export function OverridesScreen({ route }: ScreenProps<'Overrides'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, channelId } = route.params;
  const channel = useServer(serverId).data?.channels.find(({ id }) => id === channelId);
  return (
    <ServerScreen
      serverId={serverId}
      title={t('overrides.title')}
      subtitle={channel?.type === 'text' ? `#${channel.name}` : channel?.name}
    >
      {server =>
        channel ? <OverridesEditor server={server} channel={channel} /> : <MissingState />
      }
    </ServerScreen>
  );
}

function OverridesEditor({
  server,
  channel,
}: {
  server: Schemas['Server'];
  channel: Schemas['Channel'];
}): ReactElement {
  const { t } = useTranslation();
  const { query, overrides, changeCount, setDraft, resetDrafts, saving } = useOverrideEditor(
    server.id,
    channel.id,
  );
  const [selectedId, setSelectedId] = useState(server.id);
  const [isAdding, setIsAdding] = useState(false);
  const selected = overrides.find(({ targetId }) => targetId === selectedId) ?? overrides[0];

  function addTarget(override: Schemas['Override']): void {
    setDraft(override);
    setSelectedId(override.targetId);
    setIsAdding(false);
  }

  return (
    <>
      <QueryView query={query}>
        {() =>
          isAdding || !selected ? (
            <TargetPicker
              server={server}
              overrides={overrides}
              onPick={addTarget}
              onCancel={() => setIsAdding(false)}
            />
          ) : (
            <>
              <TargetChips
                server={server}
                overrides={overrides}
                selectedId={selected.targetId}
                onSelect={setSelectedId}
                onAdd={() => setIsAdding(true)}
              />
              <ScrollContent>
                {!selected.isManageable && <Hint icon="lock">{t('errors.rank_too_low')}</Hint>}
                {listChannelPermissionGroups(channel.type).map(group => (
                  <OverrideGroup
                    key={group.name}
                    group={group}
                    override={selected}
                    heldPermissions={channel.permissions}
                    onChange={setDraft}
                  />
                ))}
                <Hint>{t('overrides.precedence')}</Hint>
              </ScrollContent>
            </>
          )
        }
      </QueryView>
      {changeCount > 0 && (
        <ActionBar
          label={t('unsaved.changeCount', { count: changeCount })}
          error={saving.error ? describeError(t, saving.error) : undefined}
        >
          <TextButton color="textSecondary" label={t('unsaved.reset')} onPress={resetDrafts} />
          <Button
            isCompact
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={() => saving.mutate()}
            className="min-w-[88px]"
          />
        </ActionBar>
      )}
      <DiscardGuard isDirty={changeCount > 0} />
    </>
  );
}
