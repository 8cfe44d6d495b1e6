import type { PageLayout } from '@/lib/services';

const MARGIN_PT = 42;
const A4_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER_LAYOUT: PageLayout = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

export function getPageLayout(regionCode: string | null | undefined): PageLayout {
  return regionCode === 'US' || regionCode === 'CA' ? LETTER_LAYOUT : A4_LAYOUT;
}

export function getContentWidthPt({ widthPt, marginPt }: PageLayout): number {
  return widthPt - 2 * marginPt;
}
