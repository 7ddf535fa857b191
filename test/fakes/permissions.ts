import type { PermissionStatus } from '../../src/services/PermissionStatus';

/** The system's permission state, which the scanner and the image picker share. Tests assign it. */
export interface FakePermissions {
  camera: PermissionStatus;
  photos: PermissionStatus;
  /** The user's answer when `camera` is undetermined and the app asks. */
  cameraPromptAnswer: 'granted' | 'denied';
  cameraPromptCount: number;
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  return {
    camera: 'undetermined',
    photos: 'undetermined',
    cameraPromptAnswer: 'granted',
    cameraPromptCount: 0,
    settingsOpenCount: 0,
  };
}

export function requestCameraPermission(permissions: FakePermissions): PermissionStatus {
  if (permissions.camera === 'undetermined') {
    permissions.cameraPromptCount += 1;
    permissions.camera = permissions.cameraPromptAnswer;
  }
  return permissions.camera;
}
