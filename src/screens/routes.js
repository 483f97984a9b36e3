import { AboutScreen } from './about/about-screen';
import { LicensesScreen } from './about/licenses-screen';
import { DetectFieldsScreen } from './detect-fields/detect-fields-screen';
import { EditorScreen } from './editor/editor-screen';
import { ExportPreviewScreen } from './export/export-preview-screen';
import { FieldsScreen } from './fields/fields-screen';
import { HomeScreen } from './home/home-screen';
import { MyDetailsScreen } from './my-details/my-details-screen';
import { PagesScreen } from './pages/pages-screen';
import { PhotosScreen } from './photos/photos-screen';
import { ProScreen } from './pro/pro-screen';
import { SettingsScreen } from './settings/settings-screen';
import { GuestSigningScreen } from './sign-together/guest-signing-screen';
import { SignTogetherScreen } from './sign-together/sign-together-screen';
import { InkStylesScreen } from './signature-pad/ink-styles-screen';
import { SavedSignaturesScreen } from './signature-pad/saved-signatures-screen';
import { SignaturePadScreen } from './signature-pad/signature-pad-screen';
import { StampsScreen } from './stamps/stamps-screen';
import { TaxFormsScreen } from './tax-forms/tax-forms-screen';
import { TemplatesScreen } from './templates/templates-screen';
import { ThemesScreen } from './themes/themes-screen';
import { WizardScreen } from './wizard/wizard-screen';

/** The screen of each route name. */
export const SCREENS = {
  About: AboutScreen,
  Licenses: LicensesScreen,
  DetectFields: DetectFieldsScreen,
  Editor: EditorScreen,
  ExportPreview: ExportPreviewScreen,
  Fields: FieldsScreen,
  Home: HomeScreen,
  MyDetails: MyDetailsScreen,
  Pages: PagesScreen,
  Photos: PhotosScreen,
  Pro: ProScreen,
  Settings: SettingsScreen,
  GuestSigning: GuestSigningScreen,
  SignTogether: SignTogetherScreen,
  InkStyles: InkStylesScreen,
  SavedSignatures: SavedSignaturesScreen,
  SignaturePad: SignaturePadScreen,
  Stamps: StampsScreen,
  TaxForms: TaxFormsScreen,
  Templates: TemplatesScreen,
  Themes: ThemesScreen,
  Wizard: WizardScreen,
};
