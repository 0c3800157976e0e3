import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../contexts/AppContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../design/theme';
import { useUsedBytes } from '../../hooks/libraryQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { Card, ConfirmDialog, Divider, ErrorNotice, ListRow } from '../ui';

export function StorageCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes, formatPercentage } = useFormatter();
  const { library } = useServices();
  const usedBytes = useUsedBytes();
  const [isConfirming, setIsConfirming] = useState(false);
  const [percentage, setPercentage] = useState(0);
  const deletion = useMutation({
    mutationFn: () =>
      library.deleteAllClips((fraction) => setPercentage(Math.floor(fraction * 100))),
    onMutate: () => setPercentage(0),
  });

  function getUsageText(): string {
    if (usedBytes.isSuccess) return formatBytes(usedBytes.data);
    return t(usedBytes.isError ? 'settings.storageUnknown' : 'common.loading');
  }

  return (
    <>
      {deletion.isError && <ErrorNotice message={t('errors.deleteAllClips')} />}
      <Card isPadded={false}>
        <ListRow
          icon="server-outline"
          label={t('settings.storageUsed')}
          value={getUsageText()}
          testID="storage-used"
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tint="danger"
          label={t(deletion.isPending ? 'settings.deletingClips' : 'settings.deleteAllClips')}
          value={deletion.isPending ? formatPercentage(percentage) : undefined}
          accessory={null}
          disabled={deletion.isPending}
          onPress={() => setIsConfirming(true)}
          testID="delete-all-clips-button"
        />
        {deletion.isPending && (
          <View
            accessible
            role="progressbar"
            aria-label={t('settings.deletingClips')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            testID="delete-all-clips-progress"
            style={styles.track}
          >
            <View style={[styles.progress, { width: `${percentage}%` }]} />
          </View>
        )}
      </Card>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    margin: SPACING.lg,
    marginTop: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  progress: { height: 4, backgroundColor: colors.danger },
}));
