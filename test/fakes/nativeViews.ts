import { useEffect, type ComponentType } from 'react';

import type { BarcodeScanner, ScannerViewProps } from '../../src/services/BarcodeScanner';
import type { DateDialogProps, DatePicker } from '../../src/services/DatePicker';
import { requestCameraPermission, type FakePermissions } from './permissions';

/** The `emit`, `confirm` and `cancel` methods update React state: call them inside `act`. */
export interface FakeBarcodeScanner extends BarcodeScanner {
  /** Undefined while no `ScannerView` is mounted. */
  getMountedProps(): ScannerViewProps | undefined;
  emitFrame(data: string): void;
  emitMountError(): void;
}

export interface FakeDatePicker extends DatePicker {
  /** Undefined while no `DateDialog` is mounted. */
  getMountedProps(): DateDialogProps | undefined;
  confirmDate(date: string): void;
  cancelDialog(): void;
}

interface ComponentProbe<Props> {
  Component: ComponentType<Props>;
  getMountedProps(): Props | undefined;
  requireProps(): Props;
}

/** Creates a component that renders nothing and exposes its latest props. */
function createComponentProbe<Props>(componentName: string): ComponentProbe<Props> {
  let mountedProps: Props | undefined;
  return {
    Component: function Probe(props) {
      useEffect(() => {
        mountedProps = props;
        return () => {
          mountedProps = undefined;
        };
      });
      return null;
    },
    getMountedProps: () => mountedProps,
    requireProps() {
      if (!mountedProps) throw new Error(`${componentName} is not mounted`);
      return mountedProps;
    },
  };
}

export function createFakeBarcodeScanner(permissions: FakePermissions): FakeBarcodeScanner {
  const probe = createComponentProbe<ScannerViewProps>('ScannerView');
  return {
    ScannerView: probe.Component,
    getMountedProps: probe.getMountedProps,
    requestPermission: async () => requestCameraPermission(permissions),
    emitFrame: (data) => probe.requireProps().onScan(data),
    emitMountError: () => probe.requireProps().onMountError(),
  };
}

export function createFakeDatePicker(): FakeDatePicker {
  const probe = createComponentProbe<DateDialogProps>('DateDialog');
  return {
    DateDialog: probe.Component,
    getMountedProps: probe.getMountedProps,
    confirmDate: (date) => probe.requireProps().onConfirm(date),
    cancelDialog: () => probe.requireProps().onCancel(),
  };
}
