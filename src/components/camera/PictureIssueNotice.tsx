import { useTranslation } from 'react-i18next';

import type { IconName } from '../../design/appearance';
import type { PictureIssue } from '../../domain/frame';
import { Notice } from '../ui';

const ISSUE_ICONS: Record<PictureIssue, IconName> = {
  too_dark: 'bulb-outline',
  too_far: 'resize-outline',
  eyes_unreadable: 'glasses-outline',
};

export function PictureIssueNotice({ issue }: { issue: PictureIssue }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={ISSUE_ICONS[issue]}
      title={t(`pictureIssue.${issue}.title`)}
      message={t(`pictureIssue.${issue}.message`)}
      testID="picture-issue"
    />
  );
}
