import type { DocumentExporter, PageLayout } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import type { SharedFile } from './activity';
import type { Scenario } from './scenario';

export function createFakeDocumentExporter(
  scenario: Scenario,
  onShare: (file: SharedFile) => void,
): DocumentExporter {
  const documents = new Map<string, { html: string; layout: PageLayout }>();

  function assertWritable(path: string): void {
    if (scenario.diskFull) throw new DiskFullError(path);
    if (scenario.exportFailure) throw new Error(`Simulated export failure: path=${path}`);
  }

  return {
    async printPdf(html, layout) {
      if (scenario.exportHang) return new Promise(() => undefined);
      const uri = `file:///cache/Print/${documents.size}.pdf`;
      assertWritable(uri);
      documents.set(uri, { html, layout });
      return uri;
    },
    async sharePdf(uri, fileName) {
      const document = documents.get(uri);
      if (!document) throw new Error(`File not found: uri=${uri}`);
      onShare({ kind: 'pdf', fileName, ...document });
    },
    async shareCsv(text, fileName) {
      assertWritable(fileName);
      onShare({ kind: 'csv', fileName, text });
    },
  };
}
