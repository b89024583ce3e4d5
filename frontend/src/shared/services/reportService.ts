import { fileReportCall, type ReportRequest } from '@meguri/domain/report';
import type { Session } from '../ports/Ports';
import { call } from './functions';

export function fileReport(session: Session, request: ReportRequest): Promise<null> {
  return call(session, fileReportCall, request);
}
