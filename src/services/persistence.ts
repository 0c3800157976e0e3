import { createStore } from 'zustand/vanilla';

import type { AppPlatform } from '../ports/platform';
import { createClipRepository } from './clipRepository';
import { createRecovery } from './recovery';
import { createSessionRepository } from './sessionRepository';

export type Persistence = ReturnType<typeof createPersistence>;

/** The stored sessions and clips, shared by the services that write and read them. */
export function createPersistence(platform: AppPlatform) {
  const sessionRepository = createSessionRepository(platform.keyValueStore);
  const clipRepository = createClipRepository(platform.keyValueStore, platform.clipStorage);
  const revisionStore = createStore(() => ({ revision: 0 }));
  const incrementRevision = () =>
    revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
  const recovery = createRecovery(platform, sessionRepository, clipRepository, incrementRevision);
  return { sessionRepository, clipRepository, recovery, revisionStore, incrementRevision };
}
