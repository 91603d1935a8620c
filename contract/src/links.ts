/** The links by which the server's web pages hand the user back to the app. */
export const appLinks = {
  signInReturn: 'yedina://sign-in',
  paymentReturn: 'yedina://payment-return',
} as const;

export function ticketIn(link: string): string | null {
  return /^yedina:\/\/sign-in\/?\?ticket=([\w-]+)/.exec(link)?.[1] ?? null;
}
