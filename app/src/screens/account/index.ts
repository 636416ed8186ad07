export { AboutScreen } from './AboutScreen';
export { AccountScreen } from './AccountScreen';
export { GroundsSubscribeScreen } from './GroundsSubscribeScreen';
export { SignInLinkScreen } from './SignInLinkScreen';
export { SignInScreen } from './SignInScreen';
