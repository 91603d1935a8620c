import type { WebPageProps } from '@yedina/mobile/src/device/web-page';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

/**
 * Shows the fakes' pages in a frame, form after form, until one links back to the app.
 * They are fetched and not loaded, because a page cannot watch a frame from another origin.
 */
async function browseToAppLink(
  frame: HTMLIFrameElement,
  url: string,
  form?: URLSearchParams,
): Promise<string> {
  const response = await fetch(url, form && { method: 'POST', body: form });
  const html = await response.text();
  const appLink = /href="(yedina:[^"]+)"/.exec(html)?.[1];
  if (appLink) return appLink;

  const { target, submitter } = await showUntilSubmitted(frame, html);
  const submitted = target as HTMLFormElement;
  const fields = [...new FormData(submitted, submitter)].map(([name, value]) => [
    name,
    value as string,
  ]);
  return browseToAppLink(frame, submitted.action, new URLSearchParams(fields));
}

function showUntilSubmitted(frame: HTMLIFrameElement, html: string): Promise<SubmitEvent> {
  return new Promise((resolve) => {
    frame.srcdoc = html;
    frame.onload = (): void =>
      frame.contentDocument?.addEventListener('submit', (event) => {
        event.preventDefault();
        resolve(event);
      });
  });
}

export function openSignIn(url: string): Promise<string> {
  const frame = document.body.appendChild(document.createElement('iframe'));
  frame.title = 'Test sign-in';
  frame.style.cssText =
    'position: fixed; inset: 0; width: 100%; height: 100%; border: 0; background: white';
  return browseToAppLink(frame, url).finally(() => frame.remove());
}

export function WebPage({ url, onReturn, onFailure }: WebPageProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const browse = useEffectEvent((address: string) => {
    if (frame.current) browseToAppLink(frame.current, address).then(onReturn, onFailure);
  });
  useEffect(() => browse(url), [url]);
  return <iframe ref={frame} title="Test payment" style={{ flex: 1, border: 0 }} />;
}
