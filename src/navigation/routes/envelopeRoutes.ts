import { EnvelopeTypesScreen } from '../../screens/envelope/EnvelopeTypesScreen';
import { WindowTypesScreen } from '../../screens/envelope/WindowTypesScreen';
import { SkylightTypesScreen } from '../../screens/envelope/SkylightTypesScreen';
import { EnvelopeTypeScreen } from '../../screens/envelope/EnvelopeTypeScreen';
import { GlazingTypeScreen } from '../../screens/envelope/GlazingTypeScreen';

export const envelopeRoutes = {
  EnvelopeTypes: EnvelopeTypesScreen,
  WindowTypes: WindowTypesScreen,
  SkylightTypes: SkylightTypesScreen,
  EnvelopeType: EnvelopeTypeScreen,
  GlazingType: GlazingTypeScreen,
};
