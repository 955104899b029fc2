export { ReportAction, ReportServerRow } from './components/ReportAction';
export { MyReportsScreen } from './screens/MyReportsScreen/MyReportsScreen';
