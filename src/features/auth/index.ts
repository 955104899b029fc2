export { RestoreAccountScreen } from './screens/RestoreAccountScreen/RestoreAccountScreen';
export { SignInCodeScreen } from './screens/SignInCodeScreen/SignInCodeScreen';
export { WelcomeScreen } from './screens/WelcomeScreen/WelcomeScreen';
