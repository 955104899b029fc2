export { BotBuilderNavigator } from './BotBuilderNavigator';
export { FlowRunsScreen } from './screens/FlowRunsScreen/FlowRunsScreen';
