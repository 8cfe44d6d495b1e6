import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteReportCard } from '@/components/reports/delete-report-card';
import { DeleteReportDialog } from '@/components/reports/delete-report-dialog';
import type { ReportSession } from '@/hooks/editor-sessions';
import { SPACING } from '@/lib/theme/metrics';

export function DeleteReportRow({ session }: { session: ReportSession }): ReactElement {
  const router = useRouter();
  const [isAsking, setIsAsking] = useState(false);
  const { reportId, fields } = session.original;

  function leaveEditor(): void {
    session.close();
    router.dismissTo('/reports');
  }

  return (
    <View style={styles.container}>
      <DeleteReportCard onPress={() => setIsAsking(true)} />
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
