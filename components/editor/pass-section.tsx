import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PassRow } from '@/components/reports/pass-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { ReportSession } from '@/hooks/editor-sessions';
import { useOpenPassEditor } from '@/hooks/use-open-pass-editor';
import { movePass, removePass } from '@/lib/reports/editor-draft-updates';
import type { Pass } from '@/lib/reports/schemas';

import { PassOptionsSheet } from './pass-options-sheet';

/** A longer report opens with only its latest passes, which keeps its photos within reach. */
const INITIAL_ROW_COUNT = 30;

interface EditablePassRowProps {
  pass: Pass;
  number: number;
  onEdit(pass: Pass, number: number): void;
  onOpenOptions(passId: string): void;
}

function EditablePassRow({
  pass,
  number,
  onEdit,
  onOpenOptions,
}: EditablePassRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {number > 1 && <Divider />}
      <PassRow
        pass={pass}
        number={number}
        onPress={() => onEdit(pass, number)}
        accessory={
          <IconButton
            label={t('passEditor.options', { number })}
            icon="ellipsis-vertical"
            color="textMuted"
            onPress={() => onOpenOptions(pass.id)}
          />
        }
      />
    </>
  );
}

export function PassSection({ session }: { session: ReportSession }): ReactElement {
  const { t } = useTranslation();
  const { openNewPass, editPass } = useOpenPassEditor();
  const { store } = session;
  const { reportId } = session.original;
  const passes = useStore(store, (draft) => draft.passes);
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, passes.length - INITIAL_ROW_COUNT));
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = passes.findIndex(({ id }) => id === selectedId);
  const selectedPass = passes[selectedIndex];

  function openPass(pass: Pass, number: number): void {
    editPass(reportId, pass, number);
  }

  function openOptions(passId: string): void {
    setSelectedId(passId);
    setIsSheetOpen(true);
  }

  function moveSelectedPass(offset: -1 | 1): void {
    store.commit((draft) => movePass(draft, selectedIndex, offset));
    setHiddenCount(Math.min(hiddenCount, selectedIndex + offset));
  }

  return (
    <Section
      title={t('passEditor.heading')}
      accessory={
        <TextButton
          label={t('reportView.addPass')}
          icon="add"
          variant="label"
          onPress={() => openNewPass(reportId, passes, 'editorDraft')}
        />
      }
    >
      <Card content={passes.length === 0 ? 'text' : 'rows'}>
        {passes.length === 0 && <Text color="textMuted">{t('passEditor.empty')}</Text>}
        {hiddenCount > 0 && (
          <ListRow
            label={t('passEditor.showAll')}
            icon="chevron-up"
            kind="action"
            onPress={() => setHiddenCount(0)}
          />
        )}
        {passes.slice(hiddenCount).map((pass, index) => (
          <EditablePassRow
            key={pass.id}
            pass={pass}
            number={hiddenCount + index + 1}
            onEdit={openPass}
            onOpenOptions={openOptions}
          />
        ))}
      </Card>
      {selectedPass && (
        <PassOptionsSheet
          pass={selectedPass}
          number={selectedIndex + 1}
          passCount={passes.length}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onEdit={() => openPass(selectedPass, selectedIndex + 1)}
          onMove={moveSelectedPass}
          onRemove={() => store.commit((draft) => removePass(draft, selectedPass.id))}
        />
      )}
    </Section>
  );
}
