import { idSchema } from './fields';

/** The links by which the server's web pages hand the user back to the app. */
export const appLinks = {
  signInReturn: 'yedina://sign-in',
  paymentReturn: 'yedina://payment-return',
  qrCharge: 'yedina://qr',
} as const;

/** What a seller's QR encodes: a web page, so that any camera can open it. */
export function qrLink(serverUrl: string, chargeId: string): string {
  return `${serverUrl}/qr/${chargeId}`;
}

/** Null for anything but our own server's QR link, or the app link on its page. */
export function qrChargeIdIn(link: string, serverUrl: string): string | null {
  const prefix = [qrLink(serverUrl, ''), `${appLinks.qrCharge}/`].find((ours) =>
    link.startsWith(ours),
  );
  return prefix ? (idSchema.safeParse(link.slice(prefix.length)).data ?? null) : null;
}

export function ticketIn(link: string): string | null {
  return /^yedina:\/\/sign-in\/?\?ticket=([\w-]+)/.exec(link)?.[1] ?? null;
}
