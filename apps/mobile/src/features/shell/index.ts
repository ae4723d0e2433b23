export { AppRoot } from './screen/AppRoot';
export { CrashScreen } from './screen/CrashScreen';
export { NotFoundScreen } from './screen/NotFoundScreen';
