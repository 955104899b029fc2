export { useMatchEvents } from './hooks/useMatchEvents';
export { GamePickerScreen } from './screens/GamePickerScreen/GamePickerScreen';
export { MatchChatScreen } from './screens/MatchChatScreen/MatchChatScreen';
export { MatchRoomScreen } from './screens/MatchRoomScreen/MatchRoomScreen';
export { TeamUpScreen } from './screens/TeamUpScreen/TeamUpScreen';
