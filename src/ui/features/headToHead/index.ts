export { HeadToHeadTab } from './components/HeadToHeadTab';
