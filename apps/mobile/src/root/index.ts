export { AppRoot, type AppProps } from './app-root';
