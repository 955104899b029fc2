export { ChannelsScreen } from './screens/ChannelsScreen/ChannelsScreen';
export { CreateChannelScreen } from './screens/CreateChannelScreen/CreateChannelScreen';
export { EditCategoryScreen } from './screens/EditCategoryScreen/EditCategoryScreen';
export { EditChannelScreen } from './screens/EditChannelScreen/EditChannelScreen';
