import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteReportDialog } from '@/components/reports/delete-report-dialog';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { ReportSession } from '@/hooks/editor-sessions';
import { SPACING } from '@/lib/theme/metrics';

export function DeleteReportRow({ session }: { session: ReportSession }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isAsking, setIsAsking] = useState(false);
  const { reportId, fields } = session.original;

  function leaveEditor(): void {
    session.close();
    router.dismissTo('/reports');
  }

  return (
    <View style={styles.container}>
      <Card content="rows">
        <ListRow
          label={t('deleteReport.action')}
          icon="trash-outline"
          kind="danger"
          onPress={() => setIsAsking(true)}
        />
      </Card>
      <DeleteReportDialog
        report={{ id: reportId, title: fields.title }}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onDeleted={leaveEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACING.lg } });
