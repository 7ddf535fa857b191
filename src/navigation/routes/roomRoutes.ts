import { NewRoomScreen } from '../../screens/rooms/NewRoomScreen';
import { RoomsScreen } from '../../screens/rooms/RoomsScreen';
import { RoomScreen } from '../../screens/rooms/RoomScreen';
import { SurfaceScreen } from '../../screens/rooms/SurfaceScreen';
import { OpeningScreen } from '../../screens/rooms/OpeningScreen';

export const roomRoutes = {
  Rooms: RoomsScreen,
  NewRoom: NewRoomScreen,
  Room: RoomScreen,
  Surface: SurfaceScreen,
  Opening: OpeningScreen,
};
