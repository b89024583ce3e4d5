import { getStandingCall, moderateCall } from '@meguri/domain/moderation';
import { fileReportCall } from '@meguri/domain/report';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { closeReports, dropEvidence } from './closeCase';
import { fileReport } from './fileReport';
import { getStanding, moderate } from './moderate';

export const moderationChores = [closeReports, dropEvidence];

export function moderationFunctions(server: Server) {
  return {
    fileReport: serve(fileReportCall, (request, { uid }) => fileReport(server, uid, request)),
    getStanding: serve(getStandingCall, ({ caseId }, { uid }) => getStanding(server, uid, caseId)),
    moderate: serve(moderateCall, (decision, { uid }) => moderate(server, uid, decision)),
  };
}
