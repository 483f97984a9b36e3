import { HomeScreen } from './home/home-screen';

/** The screen of each route name. */
export const SCREENS = {
  Home: HomeScreen,
};
