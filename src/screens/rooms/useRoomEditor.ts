import type { Editor } from '../../components/fields/editor';
import type { Room } from '../../domain/room';
import { updateRoom } from '../../domain/roomEdits';
import { useProjectActions } from '../../store/OpenProjectContext';

/** Edits a stored room. Each valid edit saves itself. */
export function useRoomEditor(room: Room): Editor<Room> {
  const { editProject, revertTyping } = useProjectActions();
  return {
    value: room,
    edit: (update, typingId) =>
      editProject((project) => updateRoom(project, room.id, update), typingId),
    revert: revertTyping,
  };
}
