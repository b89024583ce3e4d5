import {
  caseSchema,
  getStandingCall,
  logEntrySchema,
  moderateCall,
  type Case,
  type Decision,
  type Standing,
} from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import { reportSchema, type ReportStatus } from '@meguri/domain/report';
import { collection, query, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readDocument, readPage } from '../../shared/services/firestore';
import { call } from '../../shared/services/functions';
import type { Cursor, Page } from '../../shared/transforms/page';
import { piecesSchema, type Piece } from './ModerationTransform';

const PARTS_PER_PAGE = 12;

export interface CaseFile extends Case {
  standing: Standing;
}

/** Open cases come longest waiting first, and closed ones latest first. */
export function fetchCases({ db }: Session, status: ReportStatus, cursor: Cursor | null) {
  const cases = query(collection(db, paths.cases), where('status', '==', status));
  const direction = status === 'open' ? 'asc' : 'desc';
  return readPage(cases, caseSchema, { by: 'since', direction, cursor });
}

/** Null once the case has gone with its owner's account. */
export async function fetchCase(session: Session, caseId: string): Promise<CaseFile | null> {
  const reported = await readDocument(session, paths.case(caseId), caseSchema);
  return reported && { ...reported, standing: await call(session, getStandingCall, { caseId }) };
}

function ofCase({ db }: Session, path: string, caseId: string) {
  return query(collection(db, path), where('caseId', '==', caseId));
}

export function fetchReports(session: Session, caseId: string, cursor: Cursor | null) {
  const paging = { by: 'createdAt', direction: 'asc', cursor } as const;
  return readPage(ofCase(session, paths.reports, caseId), reportSchema, paging);
}

export function fetchLog(session: Session, caseId: string, cursor: Cursor | null) {
  const paging = { by: 'createdAt', direction: 'desc', cursor } as const;
  return readPage(ofCase(session, paths.moderationLog, caseId), logEntrySchema, paging);
}

export async function fetchPieces(
  { db }: Session,
  { caseId, revision }: { caseId: string; revision: number },
  cursor: Cursor | null,
): Promise<Page<Piece>> {
  const parts = query(collection(db, paths.copiedParts(caseId)), where('revision', '==', revision));
  const paging = { by: 'order', direction: 'asc', cursor, size: PARTS_PER_PAGE } as const;
  const { items, next } = await readPage(parts, piecesSchema, paging);
  return { items: items.flat(), next };
}

export function moderate(session: Session, decision: Decision): Promise<null> {
  return call(session, moderateCall, decision);
}
