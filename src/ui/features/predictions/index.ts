export { GuruVisionTab } from './components/GuruVisionTab';
export { GuruRecordScreen } from './screens/GuruRecordScreen';
