export { BacktestScreen } from './screens/BacktestScreen';
export { ReplayScreen } from './screens/ReplayScreen';
