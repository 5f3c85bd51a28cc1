export { default as AccountScreen } from './AccountScreen';
export { default as CloseAccountScreen } from './CloseAccountScreen';
export { default as PasswordScreen } from './PasswordScreen';
export { default as ProfileScreen } from './ProfileScreen';
export { default as SignInScreen } from './SignInScreen';
