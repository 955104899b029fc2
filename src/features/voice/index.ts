export { ServerVoiceBadge } from './components/ServerVoiceBadge';
export { VoiceChannelRow } from './components/VoiceChannelRow';
export { VoiceProvider } from './components/VoiceProvider';
export { ScreenShareScreen } from './screens/ScreenShareScreen/ScreenShareScreen';
export { VoicePanelScreen } from './screens/VoicePanelScreen/VoicePanelScreen';
