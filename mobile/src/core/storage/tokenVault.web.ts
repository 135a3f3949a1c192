// A browser has no keychain. The content security policy keeps other sites' scripts out.
export { default as tokenVault } from '@react-native-async-storage/async-storage';
