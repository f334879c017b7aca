export { AskGuruTab } from './components/AskGuruTab';
