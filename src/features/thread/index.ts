export { ThreadAvatar } from './components/ThreadAvatar';
export { UserActions } from './components/UserActions';
export { useThreadEvents } from './hooks/useThreadEvents';
export {
  findCachedThread,
  persistedThreadsQuery,
  useRefetchThreads,
  useThread,
  useThreadActions,
  useThreads,
} from './hooks/useThreads';
export { getThreadName, listOtherMembers } from './threadName';
