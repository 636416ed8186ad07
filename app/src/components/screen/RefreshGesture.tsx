export { RefreshControl as RefreshGesture } from 'react-native';
