/** A browser keeps the focused field in view by itself, and the sheet's own input is native only. */
export { TextInput as SheetTextInput } from 'react-native';
