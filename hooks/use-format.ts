import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/format/formatter';

export function useFormat(): Formatter {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(i18n.language, t), [i18n.language, t]);
}
