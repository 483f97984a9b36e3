import { AboutScreen } from './about/about-screen';
import { LicensesScreen } from './about/licenses-screen';
import { HomeScreen } from './home/home-screen';
import { MyDetailsScreen } from './my-details/my-details-screen';
import { ProScreen } from './pro/pro-screen';
import { SettingsScreen } from './settings/settings-screen';
import { ThemesScreen } from './themes/themes-screen';

/** The screen of each route name. */
export const SCREENS = {
  About: AboutScreen,
  Licenses: LicensesScreen,
  Home: HomeScreen,
  MyDetails: MyDetailsScreen,
  Pro: ProScreen,
  Settings: SettingsScreen,
  Themes: ThemesScreen,
};
