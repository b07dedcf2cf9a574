// The sheet library's own input throws on blur in the browser.
export { TextInput as SheetInput } from 'react-native';
