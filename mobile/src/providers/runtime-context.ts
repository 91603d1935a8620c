import type { Locale } from '@yedina/contract/locale';
import type { User } from '@yedina/contract/user';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { Cart } from '../stores/cart.store';
import type { SessionState } from '../stores/session.store';
import type { Settings } from '../stores/settings.store';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component has to be inside <App>');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export function useSettings<Part>(select: (settings: Settings) => Part): Part {
  return useStore(useRuntime().settings, select);
}

export function useSession<Part>(select: (session: SessionState) => Part): Part {
  return useStore(useRuntime().session, select);
}

export function useCart<Part>(select: (cart: Cart) => Part): Part {
  return useStore(useRuntime().cart, select);
}

export function useLocale(): Locale {
  return useSettings((settings) => settings.locale);
}

/** Null for a guest. */
export function useUser(): User | null {
  return useSession((session) => session.user);
}
