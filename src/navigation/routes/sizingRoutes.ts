import { CopyOptionScreen } from '../../screens/sizing/CopyOptionScreen';
import { OptionScreen } from '../../screens/sizing/OptionScreen';
import { SizingScreen } from '../../screens/sizing/SizingScreen';

export const sizingRoutes = {
  Sizing: SizingScreen,
  SizingOption: OptionScreen,
  CopySizingOption: CopyOptionScreen,
};
