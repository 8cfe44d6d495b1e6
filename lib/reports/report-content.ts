import { reportSchema, type Report } from './schemas';

const contentSchema = reportSchema.omit({
  id: true,
  revision: true,
  createdAt: true,
  updatedAt: true,
  restoredFrom: true,
});

/** What the user entered, without the identity and history that storage adds. */
export type ReportContent = Pick<Report, keyof typeof contentSchema.shape>;

/** Invalid content equals nothing. */
export function hasSameContent(first: ReportContent, second: ReportContent): boolean {
  // Parsing drops the other properties and puts the rest in one order.
  const [firstText, secondText] = [first, second].map((content) =>
    JSON.stringify(contentSchema.safeParse(content).data),
  );
  return firstText !== undefined && firstText === secondText;
}
