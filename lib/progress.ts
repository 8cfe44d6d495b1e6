export interface Progress {
  completedCount: number;
  totalCount: number;
}
