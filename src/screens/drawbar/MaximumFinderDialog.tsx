import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogContent } from '../../components/AppDialog';
import { FieldError } from '../../components/form/FieldError';
import { NumberFieldRow } from '../../components/form/NumberFieldRow';
import { drawbarRule } from '../../domain/rules/drawbarRule';
import { useNumberForm } from '../../hooks/useNumberForm';
import { useFormatter } from '../../hooks/useStores';

const MAXIMUM_FIELD = drawbarRule.thresholdFields.maxKg;

/** One part, such as an off-roader's towbar, can be rated far above any caravan's coupling. */
const RATING_FIELD = { ...MAXIMUM_FIELD, max: 500, isOptional: true };
const RATING_NAMES = ['carKg', 'towbarKg', 'couplingKg'] as const;
type Ratings = Record<(typeof RATING_NAMES)[number], number | null>;

interface MaximumFinderDialogProps {
  onSelect: (maxKg: number) => void;
  onDismiss: () => void;
}

/** Takes the car's, the towbar's and the coupling's limits, and selects the lowest. */
export function MaximumFinderDialog({ onSelect, onDismiss }: MaximumFinderDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const form = useNumberForm<Ratings>(
    { carKg: RATING_FIELD, towbarKg: RATING_FIELD, couplingKg: RATING_FIELD },
    { carKg: null, towbarKg: null, couplingKg: null },
  );
  const ratingsKg = Object.values(form.values).filter((ratingKg) => ratingKg !== null);
  const lowestKg = Math.min(...ratingsKg);
  const isUsable = lowestKg <= MAXIMUM_FIELD.max;

  function submitRatings(): void {
    setHasSubmitted(true);
    if (form.validateFields() && isUsable) onSelect(lowestKg);
  }

  const label = isUsable
    ? t('drawbar.finder.apply', { max: formatter.formatLimit(lowestKg, 'mass') })
    : t('drawbar.finder.applyLowest');
  const error =
    ratingsKg.length === 0
      ? t('drawbar.finder.noFigure')
      : t('drawbar.finder.tooHigh', { max: formatter.formatLimit(MAXIMUM_FIELD.max, 'mass') });

  return (
    <DialogContent
      title={t('drawbar.finder.title')}
      message={t('drawbar.finder.message')}
      actions={[{ label, onPress: submitRatings }]}
      onDismiss={onDismiss}
    >
      {RATING_NAMES.map((name) => (
        <NumberFieldRow
          key={name}
          label={t(`drawbar.finder.${name}.label`)}
          description={t(`drawbar.finder.${name}.location`)}
          control={form.getControl(name)}
        />
      ))}
      {hasSubmitted && !isUsable && <FieldError message={error} />}
    </DialogContent>
  );
}
