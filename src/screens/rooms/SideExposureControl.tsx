import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import { sideExposures, type RoomSide } from '../../domain/roomLayout';
import { sideExposureLabels } from '../../domain/roomLayoutLabels';
import type { DrawnRoom } from '../../templates/layoutSurfaces';
import { useBoundaryChange } from './useBoundaryChange';

const exposureChoices = createChoices(sideExposures, sideExposureLabels);

interface SideExposureControlProps {
  room: DrawnRoom;
  side: RoomSide;
}

export function SideExposureControl({ room, side }: SideExposureControlProps): ReactElement {
  const { requestChange, dialog } = useBoundaryChange(room);
  return (
    <>
      <SegmentedControl
        label="This wall faces"
        choices={exposureChoices}
        value={room.layout.sides[side].exposure}
        onChange={(exposure) => requestChange({ part: side, exposure })}
      />
      {dialog}
    </>
  );
}
