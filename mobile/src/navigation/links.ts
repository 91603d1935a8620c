import { qrChargeIdIn } from '@yedina/contract/links';
import { useEffect } from 'react';
import { useRuntime } from '../providers/runtime-context';
import { openSignedIn } from '../stores/session.store';

/** Follows "Open in Yedina" from a QR's web page, whether or not the app was running. */
export function useQrChargeLinks(): void {
  const { api, device, session } = useRuntime();
  useEffect(() => {
    function follow(link: string | null): void {
      const chargeId = link && qrChargeIdIn(link, api.url);
      if (chargeId) openSignedIn(session, { name: 'QrPayment', params: { chargeId } });
    }
    void device.links.launchLink().then(follow);
    return device.links.onLink(follow);
  }, [api, device, session]);
}
