import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter } from '../i18n/createFormatter';

export function useFormatter() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
}
