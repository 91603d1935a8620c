import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface Shutter {
  /** Gives the address of the file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFailure: () => void;
}

export interface ScannerProps {
  /** Called many times a second for as long as a code is in view. */
  onScan: (text: string) => void;
  onFailure: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
  Scanner: ComponentType<ScannerProps>;
}

function Viewfinder({ ref, onReady, onFailure }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      if (!view.current) throw new Error('The camera has closed');
      // Android would decode the whole photo just to turn it upright, which `photos.turn` does.
      const { uri } = await view.current.takePictureAsync({ quality: 0.9, skipProcessing: true });
      return uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

function Scanner({ onScan, onFailure }: ScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
  Scanner,
};
