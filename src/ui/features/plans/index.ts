export { PlansScreen } from './screens/PlansScreen';
