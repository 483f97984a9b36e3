import { HomeScreen } from './home/home-screen';
import { MyDetailsScreen } from './my-details/my-details-screen';

/** The screen of each route name. */
export const SCREENS = {
  Home: HomeScreen,
  MyDetails: MyDetailsScreen,
};
