export { useShop } from './hooks/useShop';
export { ShopScreen } from './screens/ShopScreen/ShopScreen';
