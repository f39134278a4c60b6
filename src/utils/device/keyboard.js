// React Native's own KeyboardAvoidingView does not hear the keyboard inside an Android modal.
export {
  KeyboardAvoidingView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
