export { TextInput as SearchInput } from 'react-native';
