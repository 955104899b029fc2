export { SearchScreen } from './screens/SearchScreen/SearchScreen';
