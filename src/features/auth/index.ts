export { SignInCodeScreen } from './screens/SignInCodeScreen/SignInCodeScreen';
export { WelcomeScreen } from './screens/WelcomeScreen/WelcomeScreen';
