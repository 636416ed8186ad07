// The native navigators move the screen reader's focus between screens themselves.
export { View as FocusScope } from 'react-native';
