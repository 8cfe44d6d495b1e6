import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FieldPair } from '@/components/ui/field-frame';
import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderDraft, useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { KNOWN_PARAMETERS } from '@/lib/finder/draft';
import { setEntry } from '@/lib/finder/draft-updates';
import { getStartingVoltageV } from '@/lib/finder/guidance';
import { formatOutOfRange, formatUnusualValues } from '@/lib/finder/guidance-text';
import { PARAMETER_QUANTITIES, type ArcParameter } from '@/lib/welding/parameters';

function KnownField({ parameter }: { parameter: ArcParameter }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStores().finderDraft;
  const entry = useFinderDraft((draft) => draft.entries[parameter]);
  const quantity = PARAMETER_QUANTITIES[parameter];
  return (
    <NumberField
      label={t(`quantities.${quantity}`)}
      quantity={quantity}
      entry={entry}
      onChange={(nextEntry) => store.update((draft) => setEntry(draft, parameter, nextEntry))}
      onBlur={store.persist}
    />
  );
}

function StartingVoltageButton(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useAppStores().finderDraft;
  const voltageV = useFinderDraft(getStartingVoltageV);
  if (voltageV === undefined) return null;

  const voltage = formatter.formatReadingWithUnit('voltage', voltageV);
  return (
    <TextButton
      label={t('finder.startingVoltage', { voltage })}
      icon="flash-outline"
      onPress={() => store.commit((draft) => setEntry(draft, 'voltageV', voltageV))}
    />
  );
}

function ValueMessages(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, solution } = useFinderResult();
  return (
    <>
      <InlineMessage tone="error" message={solution && formatOutOfRange(solution, t, formatter)} />
      <InlineMessage tone="hint" message={formatUnusualValues(draft, solution, t, formatter)} />
    </>
  );
}

export function KnownValues(): ReactElement {
  const { t } = useTranslation();
  const unknown = useFinderDraft((draft) => draft.unknown);
  const [firstParameter, secondParameter] = KNOWN_PARAMETERS[unknown];

  return (
    <Section title={t('finder.knownValues')}>
      <Card>
        <FieldPair>
          <KnownField key={firstParameter} parameter={firstParameter} />
          <KnownField key={secondParameter} parameter={secondParameter} />
        </FieldPair>
        <StartingVoltageButton />
        <ValueMessages />
      </Card>
    </Section>
  );
}
