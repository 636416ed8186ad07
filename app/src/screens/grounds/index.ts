export { GroundsScreen } from './GroundsScreen';
export { GroundsUnsubscribeScreen } from './GroundsUnsubscribeScreen';
