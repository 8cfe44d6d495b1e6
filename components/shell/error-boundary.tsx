import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useColors } from '@/hooks/use-colors';

function ErrorScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState picture="construct-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={onRecover} />
      </EmptyState>
    </ScrollView>
  );
}

/**
 * Replaces the navigator after a render error. It lies inside the providers, so drafts survive,
 * and recovering mounts a new navigator.
 */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
