import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useOpenServer } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { Avatar } from '@shared/components/Avatar';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { LevelMeter } from '@shared/components/LevelMeter';
import { StateView } from '@shared/components/StateView';
import { Text } from '@shared/components/Text';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { ImportStep } from '../../components/ImportStep';
import { ImportChanges } from './partials/ImportChanges';
import { ImportOverview } from './partials/ImportOverview';

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const openServer = useOpenServer();
  const paddingBottom = useFloatingBarOffset();
  // One id per preview, so that Retry after a lost response does not import twice.
  const [clientId] = useState(() => createUuid());
  const importing = useMutation({
    mutationFn: () =>
      http('post', '/server-imports', { body: { clientId, link: route.params.link } }),
  });
  const result = importing.data;
  const summary = result?.summary ?? route.params.summary;

  if (importing.isPending) {
    return (
      <ImportStep step="import">
        <StateView
          illustration={<Avatar id={summary.name} name={summary.name} size={88} />}
          title={t('serverImport.progressTitle', { name: summary.name })}
          description={t('serverImport.progressDescription')}
          action={
            <View
              accessible
              role="progressbar"
              aria-label={t('common.loading')}
              className="items-center"
            >
              <LevelMeter />
            </View>
          }
        />
      </ImportStep>
    );
  }
  return (
    <ImportStep step={result ? 'import' : 'preview'}>
      <ScrollView tabIndex={0}>
        <View className="gap-2.5 px-4 pb-4 pt-1">
          <ImportOverview summary={summary} serverId={result?.server.id} />
          <ImportChanges summary={summary} isImported={result !== undefined} />
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pt-2" style={{ paddingBottom }}>
        {importing.error && <ErrorText>{describeError(t, importing.error)}</ErrorText>}
        <Text variant="bodySmall" color="textTertiary" className="text-center">
          {t('serverImport.sourceUnchanged')}
        </Text>
        {result ? (
          <Button label={t('invitePreview.open')} onPress={() => openServer(result.server)} />
        ) : (
          <Button
            label={t(importing.error ? 'common.retry' : 'serverImport.confirm')}
            onPress={() => importing.mutate()}
          />
        )}
      </View>
    </ImportStep>
  );
}
