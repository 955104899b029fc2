export { ShopScreen } from './screens/ShopScreen/ShopScreen';
