export { CloseTicketBar } from './components/CloseTicketBar';
export { TicketPanel } from './components/TicketPanel';
export { TicketSettingsScreen } from './screens/TicketSettingsScreen/TicketSettingsScreen';
