export { buildDirectChannel } from './buildDirectChannel';
export { Conversation } from './components/Conversation';
export { ConversationWarmUp } from './components/ConversationWarmUp';
export { MessagingProvider } from './components/MessagingProvider';
export { useTypingUsernames } from './hooks/useTyping';
export { formatMessagePreview } from './messagePreview';
export { ChannelScreen } from './screens/ChannelScreen/ChannelScreen';
export { persistedHistoryQuery } from './services/HistoryCache';
