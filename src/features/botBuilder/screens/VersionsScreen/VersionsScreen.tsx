import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { EmptyState } from '@shared/components/EmptyState';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useToast } from '@shared/components/Toast';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useFlowEditor } from '../../hooks/useFlowEditor';
import type { BuilderScreenProps } from '../../routes';

export function VersionsScreen({ navigation }: BuilderScreenProps<'Versions'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const showToast = useToast();
  const { botId, changeFlow } = useFlowEditor();
  const query = useQuery({
    queryKey: ['flow-versions', botId],
    queryFn: () => http('get', '/bots/{botId}/flow/versions', { path: { botId } }),
    gcTime: 0,
  });

  function restoreVersion({ flow, version }: Schemas['FlowVersion']): void {
    changeFlow(flow);
    showToast(t('builder.versions.restored', { version }));
    navigation.popTo('Canvas');
  }

  return (
    <Screen>
      <ScreenHeader title={t('builder.versions.title')} />
      <OfflineBanner />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="source-branch"
              title={t('builder.versions.emptyTitle')}
              description={t('builder.versions.emptyDescription')}
            />
          ) : (
            <ScrollContent>
              <Hint>{t('builder.versions.hint')}</Hint>
              <ListGroup>
                {items.map((item, index) => (
                  <MenuRow
                    key={item.version}
                    icon="restore"
                    label={t('builder.versions.name', { version: item.version })}
                    description={formatDayAndTime(t, item.publishedAt)}
                    value={index === 0 ? t('builder.versions.newest') : undefined}
                    hasChevron={false}
                    onPress={() => restoreVersion(item)}
                  />
                ))}
              </ListGroup>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
