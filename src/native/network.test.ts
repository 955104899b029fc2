import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { isConnected: true, isOnline: true },
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])('reports isConnected $isConnected as isOnline $isOnline', ({ isConnected, isOnline }) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
