export { SignIn as Welcome } from './SignIn';
