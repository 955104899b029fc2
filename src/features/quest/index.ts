export { useQuestEvents } from './hooks/useQuests';
export { QuestsScreen } from './screens/QuestsScreen/QuestsScreen';
