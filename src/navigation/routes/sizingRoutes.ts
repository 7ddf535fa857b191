import { SizingScreen } from '../../screens/sizing/SizingScreen';

export const sizingRoutes = { Sizing: SizingScreen };
