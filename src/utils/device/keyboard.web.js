// The browser makes room for the keyboard itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';
