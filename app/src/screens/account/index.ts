export { AboutScreen } from './AboutScreen';
export { AccountScreen } from './AccountScreen';
export { SignInLinkScreen } from './SignInLinkScreen';
export { SignInScreen } from './SignInScreen';
