import type { SharedFile } from '@/dev/fakes/activity';
import type { PageLayout } from '@/lib/services';

function downloadCsv(text: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** Uses a hidden iframe: the export takes long enough for a new tab to count as a pop-up. */
function printHtml(html: string, { widthPt, heightPt, marginPt }: PageLayout): void {
  const pageStyle = `<style>@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }</style>`;
  const iframe = document.createElement('iframe');
  iframe.id = 'printed-document';
  iframe.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  iframe.srcdoc = html.replace('</head>', `${pageStyle}</head>`);
  iframe.onload = () => iframe.contentWindow?.print();
  document.getElementById(iframe.id)?.remove();
  document.body.append(iframe);
}

/** Stands in for the share sheet: opens the print dialog for a PDF, and downloads a CSV. */
export function presentSharedFile(file: SharedFile): void {
  if (file.kind === 'pdf') printHtml(file.html, file.layout);
  else downloadCsv(file.text, file.fileName);
}
