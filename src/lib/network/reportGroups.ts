import type { ReportReason } from '../prayer/inputs';
import type { Report } from './records';

/** The first open report of one request or comment, with what all of its reports say. */
export type ReportGroup = Report & {
  reasons: ReportReason[];
  /** Each distinct text that was reported. There are several when the author edited it in between. */
  versions: { title: string; body: string }[];
};

export function groupReports(reports: Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const { requestId, commentId, title, body } = report;
    const targetKey = `${requestId}/${commentId}`;
    const group = groups.get(targetKey) ?? { ...report, reasons: [], versions: [] };
    group.reasons.push(report.reason);
    if (!group.versions.some((version) => version.title === title && version.body === body)) {
      group.versions.push({ title, body });
    }
    groups.set(targetKey, group);
  }
  return [...groups.values()];
}
