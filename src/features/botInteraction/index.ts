export { BotInteractionProvider } from './components/BotInteractionProvider';
export { BotReplies } from './components/BotReplies';
export { BotTag } from './components/BotTag';
export { CommandSuggestions } from './components/CommandSuggestions';
export { ComponentsView } from './components/ComponentsView';
export { MessageComponents } from './components/MessageComponents';
export { describeComponents } from './describeComponents';
export { useCommands } from './hooks/useCommands';
