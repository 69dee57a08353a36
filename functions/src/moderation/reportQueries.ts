import type { Query } from 'firebase-admin/firestore';
import type { ReportTarget } from '@/lib/backend/callables';
import type { ReportDocument } from '@/lib/prayer/documents';
import { getCollection } from '../shared/database';

export function queryReports({ requestId, commentId }: ReportTarget): Query<ReportDocument> {
  return getCollection('reports').where('requestId', '==', requestId).where('commentId', '==', commentId);
}

export function queryOpenReports(target: ReportTarget): Query<ReportDocument> {
  return queryReports(target).where('state', '==', 'open');
}
