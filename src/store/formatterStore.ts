import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/settings';
import { createFormatter, type Formatter } from '../i18n/formatter';

/** Holds the formatter for the current units, day and time zone. */
export interface FormatterStore extends StoreApi<Formatter> {
  /** Replaces the formatter after midnight or a change of time zone. */
  refreshDay(): void;
}

const getStartOfToday = (): number => dayjs().startOf('day').valueOf();

export function createFormatterStore(
  t: TFunction,
  locale: string,
  settingsStore: StoreApi<Settings>,
): FormatterStore {
  const buildFormatter = (): Formatter =>
    createFormatter(t, locale, settingsStore.getState(), getStartOfToday());
  const store = createStore(buildFormatter);

  settingsStore.subscribe(({ pressureUnit, tempUnit }, previous) => {
    if (pressureUnit !== previous.pressureUnit || tempUnit !== previous.tempUnit) {
      store.setState(buildFormatter());
    }
  });

  return {
    ...store,
    refreshDay() {
      if (store.getState().startOfToday !== getStartOfToday()) store.setState(buildFormatter());
    },
  };
}
