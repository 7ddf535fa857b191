import { NewProjectScreen } from '../../screens/projects/NewProjectScreen';
import { SetupScreen } from '../../screens/projects/SetupScreen';
import { TypicalHouseScreen } from '../../screens/projects/TypicalHouseScreen';

export const projectRootRoutes = { NewProject: NewProjectScreen };

export const projectWorkspaceRoutes = { Setup: SetupScreen, TypicalHouse: TypicalHouseScreen };
