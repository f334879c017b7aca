export { SummaryScreen } from './screens/SummaryScreen';
