import { TextInput } from "react-native";

// react-native-web lacks this call, which the bottom sheet's text input makes at every blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
