import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { ControlRow } from './ControlRow';

const THEMES = ['dark', 'light', 'system'] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const selectedTheme = useSetting('theme');

  return (
    <ListGroup title={t('settings.appearance.title')}>
      <ControlRow icon="theme-light-dark" title={t('settings.appearance.theme')}>
        <SegmentedControl
          label={t('settings.appearance.theme')}
          options={THEMES.map((value) => ({
            value,
            label: t(`settings.appearance.themes.${value}`),
          }))}
          value={selectedTheme}
          onChange={(theme) => settings.updateSettings({ theme })}
        />
      </ControlRow>
    </ListGroup>
  );
}
