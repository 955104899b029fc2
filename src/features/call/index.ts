export { CallButtons } from './components/CallButtons';
export { useCallEvents } from './hooks/useCallEvents';
export { useStartCall } from './hooks/useCall';
export { CallScreen } from './screens/CallScreen/CallScreen';
