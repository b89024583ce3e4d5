import { planPage, planThumbnail, type Cut } from '@meguri/domain/imagePlan';
import { blobPathsOf } from '@meguri/domain/workContent';
import { meanBy } from 'es-toolkit';
import type { FailureReason } from '../../../shared/transforms/failure';
import type { DraftPage } from '../drafts/draft';

export interface PlannedFile {
  blobPath: string;
  /** Undefined for a file of a published page, which cannot be made again. */
  cut: Cut | undefined;
}

export function planFiles(
  { files, thumbnail, picked }: DraftPage,
  isFirst: boolean,
): PlannedFile[] {
  const plan = picked && planPage(picked);
  const cuts = [...(plan?.view.cuts ?? []), ...(plan?.full?.cuts ?? [])];
  return [
    ...(isFirst ? [{ blobPath: thumbnail.blobPath, cut: planThumbnail(picked ?? files) }] : []),
    ...blobPathsOf(files).map((blobPath, index) => ({ blobPath, cut: cuts[index] })),
  ];
}

export interface PageStatus {
  /** From 0 to 1. */
  fraction: number;
  failure?: FailureReason;
}

/** By page id. */
export type UploadStatus = Record<string, PageStatus>;

export function overallFraction(pages: DraftPage[], status: UploadStatus): number {
  return meanBy(pages, page => status[page.id]?.fraction ?? 0);
}
