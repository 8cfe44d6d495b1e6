import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-go-back';
import { useShowToast } from '@/hooks/use-toast';
import type { Transfer } from '@/hooks/use-transfer';
import { SPACING } from '@/lib/theme/metrics';

import { TransferHeader, type TransferKind } from './transfer-header';
import { TransferProgress } from './transfer-progress';
import { TransferSummary } from './transfer-summary';

interface TransferScreenProps {
  kind: TransferKind;
  transfer: Transfer;
  /** Shown below the introduction. */
  children?: ReactNode;
}

function TransferButton({ state, start, cancel }: Transfer): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  if (state.status === 'running') {
    return (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isBusy={state.isCancelling}
        onPress={cancel}
      />
    );
  }
  if (state.status === 'finished' && state.notice.tone !== 'error') {
    return <Button label={t('common.done')} onPress={goBack} />;
  }
  return (
    <Button
      icon="folder-open-outline"
      label={t('transfer.chooseDirectory')}
      isBusy={state.status === 'picking'}
      onPress={start}
    />
  );
}

function TransferContent({
  kind,
  transfer: { state },
  children,
}: TransferScreenProps): ReactElement {
  const { t } = useTranslation();

  if (state.status === 'finished') return <TransferSummary notice={state.notice} />;
  if (state.status === 'running') {
    return (
      <>
        <TransferHeader
          symbol={kind}
          title={t(`${kind}.running`)}
          message={t('transfer.keepOpen')}
        />
        <TransferProgress progress={state.progress} />
      </>
    );
  }
  return (
    <>
      <TransferHeader
        symbol={kind}
        title={t(`${kind}.introduction.title`)}
        message={t(`${kind}.introduction.message`)}
      />
      {children}
    </>
  );
}

/** The introduction, progress and summary of a backup or restore. Only Cancel interrupts it. */
export function TransferScreen(props: TransferScreenProps): ReactElement {
  const { kind, transfer } = props;
  const { t } = useTranslation();
  const showToast = useShowToast();
  usePreventRemove(transfer.state.status === 'running', () =>
    showToast({ tone: 'info', message: t('transfer.leaveBlocked') }),
  );

  return (
    <Screen kind="stack" title={t(`${kind}.title`)} footer={<TransferButton {...transfer} />}>
      <View style={styles.content}>
        <TransferContent {...props} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
