import { onlineManager, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { endExpiredSession } from '../flows/account';
import { createVoice, type Voice } from '../flows/voice';
import { createApi, type Api } from '../services/api';
import type { CallFailure } from '../services/call-failure';
import { queryCacheOptions } from '../storage/query-cache';
import { openStored, type Stored } from '../storage/stored';
import { emptyCart, type Cart } from '../stores/cart.store';
import type { Drafts } from '../stores/drafts.store';
import { openSession, type SessionState } from '../stores/session.store';
import { matchDirectionToLanguage, openSettings, type Settings } from '../stores/settings.store';
import { probeServer } from './connection';
import { createQueryClient } from './query-client';

/** What lives for as long as the app does. */
export interface Runtime {
  device: Device;
  api: Api;
  queryClient: QueryClient;
  queryCache: PersistQueryClientOptions;
  settings: Stored<Settings>;
  session: Stored<SessionState>;
  cart: Stored<Cart>;
  drafts: Stored<Drafts>;
  /** How far each draft's upload has got, from 0 to 1, while it runs. */
  uploads: StoreApi<Partial<Record<string, number>>>;
  /** The draft in the form, which must not go up under the seller's fingers. */
  openDraft: StoreApi<{ id?: string }>;
  toast: StoreApi<{ text: string | null; isConfirmation?: boolean }>;
  voice: Voice;
}

/** Reads all that the phone has stored, so that the first screen is already the right one. */
export async function openRuntime(device: Device, apiUrl: string): Promise<Runtime> {
  const [settings, session, cart, drafts] = await Promise.all([
    openSettings(device),
    openSession(device),
    openStored(device.storage, 'cart', emptyCart),
    openStored<Drafts>(device.storage, 'drafts', { drafts: [] }),
  ]);
  await matchDirectionToLanguage(settings, device.display);

  const queryClient = createQueryClient();
  const queryCache = queryCacheOptions(
    device.storage,
    queryClient,
    () => session.getState().user?.id,
  );
  // A cache that cannot be read is dropped, and the app starts without it.
  await persistQueryClientRestore(queryCache).catch(() => undefined);

  const api = createApi({
    url: apiUrl,
    token: () => session.getState().token,
    locale: () => settings.getState().locale,
    onFailure: (failure, tokenSent) => reactToFailure(runtime, failure, tokenSent),
  });
  const runtime: Runtime = {
    device,
    api,
    queryClient,
    queryCache,
    settings,
    session,
    cart,
    drafts,
    uploads: createStore(() => ({})),
    openDraft: createStore(() => ({})),
    toast: createStore<{ text: string | null }>(() => ({ text: null })),
    voice: createVoice(device),
  };
  return runtime;
}

function reactToFailure(runtime: Runtime, failure: CallFailure, tokenSent: string | null): void {
  if (failure.kind === 'offline') onlineManager.setOnline(false);
  if (failure.kind === 'slow') void probeServer(runtime);
  const wasCurrentSession = tokenSent !== null && tokenSent === runtime.session.getState().token;
  if (failure.refusal?.code === 'sign_in_needed' && wasCurrentSession) endExpiredSession(runtime);
}
