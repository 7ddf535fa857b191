import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';

import { barcodeScanner } from './barcodeScanner';

const { ScannerView } = barcodeScanner;

function renderScanner(isTorchOn = false) {
  const handlers = { onScan: jest.fn(), onMountError: jest.fn() };
  render(<ScannerView isTorchOn={isTorchOn} {...handlers} />);
  return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.values(PermissionStatus))(
  'returns %s from a permission request',
  async (status) => {
    const response = { status, granted: status === 'granted', canAskAgain: true, expires: 0 };
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);
    expect(await barcodeScanner.requestPermission()).toBe(status);
  },
);

test('looks for the 1D and 2D codes that nameplates carry', () => {
  expect(renderScanner().camera.props.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['code39', 'code128', 'upc_a', 'qr', 'datamatrix', 'pdf417']),
  );
});

test.each([true, false])('sets the torch to %s', (isTorchOn) => {
  expect(renderScanner(isTorchOn).camera.props.enableTorch).toBe(isTorchOn);
});

test('passes on the text of a scan', () => {
  const { camera, onScan } = renderScanner();
  fireEvent(camera, 'barcodeScanned', { type: 'code128', data: '2419E12345' });
  expect(onScan).toHaveBeenCalledWith('2419E12345');
});

test('reports a camera that cannot start', () => {
  const { camera, onMountError } = renderScanner();
  fireEvent(camera, 'mountError', { message: 'Camera could not be started' });
  expect(onMountError).toHaveBeenCalledTimes(1);
});
