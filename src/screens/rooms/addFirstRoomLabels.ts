/** The main action of a project without rooms, by calculation mode. */
export const addFirstRoomLabels = { room: 'Add room', block: 'Enter the whole house' };
