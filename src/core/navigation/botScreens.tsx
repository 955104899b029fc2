import {
  BotConsentScreen,
  BotDirectoryScreen,
  CreateBotScreen,
  EditBotScreen,
  MyBotsScreen,
  OwnBotScreen,
  ServerBotsScreen,
} from '@features/bot';
import { BotBuilderNavigator, FlowRunsScreen } from '@features/botBuilder';
import { Stack } from './NavigationRoot';

/** The screens that add, manage and build bots. */
export const botScreens = (
  <Stack.Group>
    <Stack.Screen name="ServerBots" component={ServerBotsScreen} />
    <Stack.Screen name="BotDirectory" component={BotDirectoryScreen} />
    <Stack.Screen name="BotConsent" component={BotConsentScreen} />
    <Stack.Screen name="MyBots" component={MyBotsScreen} />
    <Stack.Screen name="CreateBot" component={CreateBotScreen} />
    <Stack.Screen name="OwnBot" component={OwnBotScreen} />
    <Stack.Screen name="EditBot" component={EditBotScreen} />
    <Stack.Screen
      name="BotBuilder"
      component={BotBuilderNavigator}
      getId={({ params }) => params.botId}
    />
    <Stack.Screen name="FlowRuns" component={FlowRunsScreen} />
  </Stack.Group>
);
