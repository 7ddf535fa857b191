import { CompanyScreen } from '../../screens/settings/CompanyScreen';

export const settingsRoutes = { Company: CompanyScreen };
