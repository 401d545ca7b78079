export { HomeScreen } from './home-screen';
export { SampleHomeScreen } from './sample-home-screen';
