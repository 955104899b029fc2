export { FriendButton } from './components/FriendButton';
export { BlockAction } from './components/BlockAction';
export { PresenceAvatar } from './components/PresenceAvatar';
export { useFriendEvents } from './hooks/useFriendEvents';
export {
  persistedRelationshipsQuery,
  useBlockedUserIds,
  useFriends,
  useRelationship,
  useRelationshipActions,
  useRelationships,
} from './hooks/useRelationships';
export { FriendsView } from './components/FriendsView';
