import { invariant } from 'es-toolkit/util';
import { createContext, use } from 'react';

import type { AppPlatform } from '../ports/platform';
import type { AppServices } from '../services/appServices';

export interface AppDependencies {
  platform: AppPlatform;
  services: AppServices;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  invariant(dependencies, 'AppContext is null: render the component inside AppProviders.');
  return dependencies;
}

export function usePlatform(): AppPlatform {
  return useAppDependencies().platform;
}

export function useServices(): AppServices {
  return useAppDependencies().services;
}
