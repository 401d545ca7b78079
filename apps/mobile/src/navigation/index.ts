export {
  useAppNavigation,
  type RootStackParamList,
  type ScreenProps,
  type TabParamList,
} from './routes';
