import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Services } from '@/services/types';
import type { AppActions, AppState, AppStore } from '@/store';

import type { Ticker } from './ticker';

export interface AppContextValue {
  services: Services;
  store: AppStore;
  ticker: Ticker;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useActions(): AppActions {
  return useAppContext().store.actions;
}

/** Re-renders when the result of `selector` changes by shallow comparison. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppContext().store.state, useShallow(selector));
}
