export { AlertsScreen } from './screens/AlertsScreen';
export { TriggersScreen } from './screens/TriggersScreen';
