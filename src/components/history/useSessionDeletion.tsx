import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import type { Session } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { ConfirmDialog } from '../ui';

/** Deletes a session after confirmation. The caller renders `dialog` and shows `errorMessage`. */
export function useSessionDeletion(onDeleted?: () => void) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { library } = useServices();
  const [candidate, setCandidate] = useState<Session | null>(null);
  const deletion = useMutation({ mutationFn: ({ id }: Session) => library.deleteSession(id) });

  return {
    requestDeletion: setCandidate,
    status: deletion.status,
    errorMessage: deletion.isError && t('errors.deleteSession'),
    dialog: candidate && (
      <ConfirmDialog
        isDestructive
        title={t('history.deleteTitle')}
        message={`${formatDateTime(candidate.startedAt)}\n${t('history.deleteMessage')}`}
        confirmLabel={t('common.delete')}
        onConfirm={() => deletion.mutate(candidate, { onSuccess: onDeleted })}
        onClose={() => setCandidate(null)}
      />
    ),
  };
}
