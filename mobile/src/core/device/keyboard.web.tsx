// A browser keeps the focused field clear of the keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardRoot } from 'react';
// eslint-disable-next-line no-restricted-imports -- the sheet's own input throws on blur here
export { ScrollView as FormScroll, TextInput as SheetInput } from 'react-native';
