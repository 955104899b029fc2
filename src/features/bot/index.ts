export { AddToServerRow } from './components/AddToServerRow';
export { useOwnBot, useRefreshBots } from './hooks/useBots';
export { BotConsentScreen } from './screens/BotConsentScreen/BotConsentScreen';
export { BotDirectoryScreen } from './screens/BotDirectoryScreen/BotDirectoryScreen';
export { CreateBotScreen } from './screens/CreateBotScreen/CreateBotScreen';
export { EditBotScreen } from './screens/EditBotScreen/EditBotScreen';
export { MyBotsScreen } from './screens/MyBotsScreen/MyBotsScreen';
export { OwnBotScreen } from './screens/OwnBotScreen/OwnBotScreen';
export { ServerBotsScreen } from './screens/ServerBotsScreen/ServerBotsScreen';
