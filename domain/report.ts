import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, instantSchema, optionalText, problem } from './fields';
import { jobRequestSchema } from './job';
import { LIMITS } from './limits';
import { profileSchema } from './user';
import { workSchema } from './work';

export const targetSchema = z.object({ kind: z.enum(['work', 'job', 'user']), id: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const REPORT_REASONS = [
  'sexual',
  'violent',
  'harassment',
  'stolen',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** What a reporter says. "Something else" needs a note. */
export const complaintSchema = z
  .object({
    reason: z.enum(REPORT_REASONS, problem('reasonRequired')),
    note: optionalText(LIMITS.reportNote),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: problem('required'),
  });
export type Complaint = z.infer<typeof complaintSchema>;

/** The target as it was when reported. A work's pages or text lie in its case's `copiedParts`. */
export const copySchema = z.discriminatedUnion('kind', [
  workSchema
    .pick({
      revision: true,
      genre: true,
      title: true,
      caption: true,
      tags: true,
      sensitive: true,
      madeWithAi: true,
      cover: true,
      excerpt: true,
    })
    .extend({ kind: z.literal('work') }),
  jobRequestSchema
    .pick({ genre: true, title: true, description: true, budgetYen: true })
    .extend({ kind: z.literal('job') }),
  profileSchema
    .pick({ displayName: true, handle: true, bio: true, avatarUrl: true })
    .extend({ kind: z.literal('user') }),
]);
export type Copy = z.infer<typeof copySchema>;

/** `reports/{id}`. */
export const reportSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  /** Null once the reporter has deleted their account. */
  reporterId: z.string().nullable(),
  /** Who was reported, or whose work or request. */
  userId: z.string(),
  workId: z.string().nullable(),
  jobRequestId: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  copy: copySchema,
  status: z.enum(REPORT_STATUSES),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const fileReportCall = defineCallable({
  name: 'fileReport',
  input: z.object({ target: targetSchema, complaint: complaintSchema }),
  output: z.null(),
});
export type ReportRequest = z.infer<typeof fileReportCall.input>;
