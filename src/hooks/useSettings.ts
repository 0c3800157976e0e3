import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import type { Settings } from '../domain/records';

export function useSettings() {
  const service = useServices().settings;
  const update = useMutation({
    mutationFn: (changes: Partial<Settings>) => service.updateSettings(changes),
  });
  return {
    settings: useStore(service.store),
    updateSettings: update.mutate,
    hasSaveFailed: update.isError,
  };
}
