export { AuditLogScreen } from './screens/AuditLogScreen/AuditLogScreen';
