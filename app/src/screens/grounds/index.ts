export { GroundsScreen } from './GroundsScreen';
export { GroundsSubscribeScreen } from './GroundsSubscribeScreen';
export { GroundsUnsubscribeScreen } from './GroundsUnsubscribeScreen';
