export { DirectMessageScreen } from './screens/DirectMessageScreen/DirectMessageScreen';
export { FriendsScreen } from './screens/FriendsScreen/FriendsScreen';
export { MessagesScreen } from './screens/MessagesScreen/MessagesScreen';
export { PickFriendsScreen } from './screens/PickFriendsScreen/PickFriendsScreen';
export { ThreadDetailsScreen } from './screens/ThreadDetailsScreen/ThreadDetailsScreen';
