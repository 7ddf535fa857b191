import { ImportScreen } from '../../screens/backup/ImportScreen';
import { CompanyScreen } from '../../screens/settings/CompanyScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';

export const settingsRoutes = {
  Company: CompanyScreen,
  Credits: CreditsScreen,
  Import: ImportScreen,
};
