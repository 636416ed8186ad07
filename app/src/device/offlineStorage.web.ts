export { default as offlineStorage } from '@react-native-async-storage/async-storage';
