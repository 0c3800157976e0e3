import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CLIP_REASON_APPEARANCE } from '../../design/appearance';
import type { Clip } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { Card, Icon, ListRow } from '../ui';

export const ClipRow = memo(function ClipRow({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { formatClipTiming } = useFormatter();
  return (
    <Card isPadded={false}>
      <ListRow
        {...CLIP_REASON_APPEARANCE[clip.reason]}
        label={t(`clipReason.${clip.reason}`)}
        description={formatClipTiming(clip)}
        accessory={<Icon name="play-circle" size={30} color="accentText" />}
        onPress={() => router.navigate(`/clip/${clip.sessionId}/${clip.id}`)}
        testID={`clip-row-${clip.reason}`}
      />
    </Card>
  );
});
