import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { KSheet } from '@/components/welding/k-sheet';
import { useCalculatorDraft, useCalculatorStore, useDraftK } from '@/hooks/use-calculator-draft';
import { setBasis } from '@/lib/calculator/draft-updates';

import { TargetForm } from './target-form';

export type CalculatorSheet = 'k' | 'target';

interface CalculatorSheetsProps {
  openSheet: CalculatorSheet | undefined;
  onClose(): void;
}

export function CalculatorSheets({ openSheet, onClose }: CalculatorSheetsProps): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const process = useCalculatorDraft((draft) => draft.process);
  const basis = useCalculatorDraft((draft) => draft.heatInputBasis);
  const k = useDraftK();

  return (
    <>
      <KSheet
        isOpen={openSheet === 'k'}
        onClose={onClose}
        process={process}
        k={k}
        basis={basis}
        onApply={(kOverride, nextBasis) =>
          store.commit((draft) => ({ ...setBasis(draft, nextBasis), kOverride }))
        }
      />
      <Sheet
        title={t('target.title')}
        subtitle={t('target.subtitle', { process: t(`processes.${process}.name`) })}
        isOpen={openSheet === 'target'}
        onClose={onClose}
      >
        <TargetForm onDone={onClose} />
      </Sheet>
    </>
  );
}
