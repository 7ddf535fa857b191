import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Company, Settings } from '../domain/settings';
import type { Services } from '../services/Services';
import type { UnitSystem } from '../units/quantityKinds';
import type { AppStores } from './startApp';
import type { Toast } from './toastStore';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const AppStoresContext = createContext<AppStores | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useSettings(): Settings {
  return useStore(useAppStores().preferencesStore, (state) => state.settings);
}

export function useUnitSystem(): UnitSystem {
  return useStore(useAppStores().preferencesStore, (state) => state.settings.units);
}

export function useCompany(): Company {
  return useStore(useAppStores().preferencesStore, (state) => state.company);
}

export function useShowToast(): (toast: Toast) => void {
  const { toastStore } = useAppStores();
  return useCallback((toast) => toastStore.setState({ toast }), [toastStore]);
}
