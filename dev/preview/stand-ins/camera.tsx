import type { Camera, ScannerProps, ViewfinderProps } from '@yedina/mobile/src/device/camera';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { apiUrl, isAllowed } from './options';

const scene = `${apiUrl}/dev/camera`;

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: async () => scene }));
  useEffect(() => onReady(), [onReady]);
  return <img src={scene} alt="" style={{ width: '100%', height: '100%', objectFit: 'cover' }} />;
}

function Scanner({ onScan }: ScannerProps): ReactNode {
  async function scanLatest(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/latest-qr`);
    onScan(await response.text());
  }
  return (
    <div
      dir="ltr"
      style={{ position: 'absolute', inset: 0, display: 'grid', gap: 8, placeContent: 'center' }}
    >
      <button onClick={() => void scanLatest()}>Scan the latest seller’s code</button>
      <button onClick={() => onScan('https://example.com')}>Scan some other code</button>
    </div>
  );
}

export const camera: Camera = {
  hasPermission: async () => isAllowed('camera'),
  requestPermission: async () => isAllowed('camera'),
  Viewfinder,
  Scanner,
};
