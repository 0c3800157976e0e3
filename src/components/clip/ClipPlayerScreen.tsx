import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import type { Clip } from '../../domain/records';
import { useSessionDetail } from '../../hooks/libraryQueries';
import { navigateBack } from '../../utils/navigation';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { HomeRedirect } from '../layout/StackRedirect';
import { QueryFallback } from '../ui';
import { ClipPlayer } from './ClipPlayer';

export function ClipPlayerScreen() {
  const { t } = useTranslation();
  const { library } = useServices();
  const { sessionId, clipId } = useLocalSearchParams<{ sessionId: string; clipId: string }>();
  const detail = useSessionDetail(sessionId);
  const deletion = useMutation({ mutationFn: (clip: Clip) => library.deleteClip(clip) });

  // A clip that is deleted from this screen stays on it until the screen has closed.
  const clip = detail.data?.clips.find(({ id }) => id === clipId) ?? deletion.variables;
  if (clip)
    return <ClipPlayer key={clip.id} clip={clip} deletion={deletion} onDeleted={navigateBack} />;
  if (detail.isSuccess && !detail.isFetching) return <HomeRedirect />;
  return (
    <Screen header={<ScreenHeader title={t('clip.title')} />}>
      <QueryFallback query={detail} />
    </Screen>
  );
}
