export { FriendButton } from './components/FriendButton';
export { BlockAction } from './components/BlockAction';
export { PresenceAvatar, presenceIcons } from './components/PresenceAvatar';
export { RemoveFriendAction } from './components/RemoveFriendAction';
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
