import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { BuilderSkeleton } from './components/BuilderSkeleton';
import { FlowEditorProvider } from './components/FlowEditorProvider';
import { useDraftQuery } from './hooks/useDraft';
import type { BuilderRoutes } from './routes';
import { BlockEditorScreen } from './screens/BlockEditorScreen/BlockEditorScreen';
import { CanvasScreen } from './screens/CanvasScreen/CanvasScreen';
import { TestRunScreen } from './screens/TestRunScreen/TestRunScreen';
import { VersionsScreen } from './screens/VersionsScreen/VersionsScreen';

const Stack = createNativeStackNavigator<BuilderRoutes>();

export function BotBuilderNavigator({ route }: ScreenProps<'BotBuilder'>): ReactElement {
  const { t } = useTranslation();
  const { botId, serverId } = route.params;
  const query = useDraftQuery(botId);
  if (!query.data) {
    return (
      <Screen surface="surface1">
        <ScreenHeader title={t('builder.title')} />
        <OfflineBanner />
        <View className="flex-1 bg-surface0">
          <QueryView query={query} skeleton={<BuilderSkeleton />}>
            {() => null}
          </QueryView>
        </View>
      </Screen>
    );
  }
  return (
    <FlowEditorProvider botId={botId} serverId={serverId} savedDraft={query.data}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Canvas" component={CanvasScreen} />
        <Stack.Screen name="BlockEditor" component={BlockEditorScreen} />
        <Stack.Screen name="TestRun" component={TestRunScreen} />
        <Stack.Screen name="Versions" component={VersionsScreen} />
      </Stack.Navigator>
    </FlowEditorProvider>
  );
}
