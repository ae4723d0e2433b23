export { boardQuerySchemas } from './hooks/useBoards';
export { HomeScreen } from './screen/HomeScreen';
