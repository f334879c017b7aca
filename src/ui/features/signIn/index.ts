export { CheckEmailScreen } from './screens/CheckEmailScreen';
export { NotificationPromptScreen } from './screens/NotificationPromptScreen';
export { SignInLinkScreen } from './screens/SignInLinkScreen';
export { SignInScreen } from './screens/SignInScreen';
