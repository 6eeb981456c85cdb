import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLeakingVehicles } from '../hooks/useStores';

/** Has a screen reader speak a new gas leak once, however many mounted screens show its banner. */
export function GasLeakAnnouncer(): null {
  const { t } = useTranslation();
  const titles = useLeakingVehicles().map(({ nickname }) =>
    t('common.gasLeakBanner', { nickname }),
  );
  useAnnouncement(titles.length > 0 ? [...titles, t('alertTexts.gasLeak.body')].join('. ') : null);

  return null;
}
