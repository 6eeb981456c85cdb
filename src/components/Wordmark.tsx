import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

export function Wordmark({ fontSize }: { fontSize: number }): ReactNode {
  const { t } = useTranslation();
  const style = { fontSize, lineHeight: fontSize * 1.25, letterSpacing: fontSize * -0.035 };
  return (
    <AppText
      role="heading"
      aria-label={t('common.appName')}
      variant="title"
      allowFontScaling={false}
      style={style}
    >
      {t('common.wordmark.start')}
      <AppText variant="title" color="primary" style={style}>
        {t('common.wordmark.end')}
      </AppText>
    </AppText>
  );
}
