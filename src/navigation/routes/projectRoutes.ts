import { NewProjectScreen } from '../../screens/projects/NewProjectScreen';
import { SetupScreen } from '../../screens/projects/SetupScreen';

export const projectRootRoutes = { NewProject: NewProjectScreen };

export const projectWorkspaceRoutes = { Setup: SetupScreen };
