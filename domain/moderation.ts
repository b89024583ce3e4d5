import { compact } from 'es-toolkit';
import { z } from 'zod';
import { defineCallable } from './callable';
import { instantSchema } from './fields';
import {
  copySchema,
  REPORT_REASONS,
  REPORT_STATUSES,
  targetSchema,
  type ReportStatus,
} from './report';

/** `cases/{kind}_{targetId}_{round}`: the reports of one target, up to a moderator's decision. */
export const caseSchema = z.object({
  id: z.string(),
  target: targetSchema,
  /** A report that comes after the decision opens the next round. */
  round: z.number(),
  ownerId: z.string(),
  /** That of the first report. */
  copy: copySchema,
  reasons: z.array(z.enum(REPORT_REASONS)),
  reportCount: z.number(),
  status: z.enum(REPORT_STATUSES),
  /** When it got this status. */
  since: instantSchema,
});
export type Case = z.infer<typeof caseSchema>;

const actionSchema = z.enum(['hide', 'dismiss', 'restore', 'suspend', 'reinstate']);
export type Action = z.infer<typeof actionSchema>;

/** `moderationLog/{id}`. */
export const logEntrySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  ownerId: z.string(),
  action: actionSchema,
  moderatorId: z.string(),
  createdAt: instantSchema,
});

const visibilitySchema = z.enum(['public', 'buyersOnly', 'hidden', 'gone']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** How a case's target and its owner stand now. */
const standingSchema = z.object({
  /** Null for a user, who cannot be hidden. */
  visibility: visibilitySchema.nullable(),
  isSuspended: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

/** What a moderator can do now. */
export function actionsFor(status: ReportStatus, { visibility, isSuspended }: Standing): Action[] {
  return compact([
    (visibility === 'public' || visibility === 'buyersOnly') && 'hide',
    visibility === 'hidden' && 'restore',
    isSuspended ? 'reinstate' : 'suspend',
    status === 'open' && 'dismiss',
  ] as const);
}

const caseIdSchema = z.string().regex(/^[\w-]{1,100}$/);

export const getStandingCall = defineCallable({
  name: 'getStanding',
  input: z.object({ caseId: caseIdSchema }),
  output: standingSchema,
});

export const moderateCall = defineCallable({
  name: 'moderate',
  input: z.object({ caseId: caseIdSchema, action: actionSchema }),
  output: z.null(),
});
export type Decision = z.infer<typeof moderateCall.input>;
