import type { Operator } from '../ports/Ports';

const WORK_LINK = /:\/\/(?:\S*\/)?works\/([A-Za-z0-9-]{1,64})/;

export function linkToWork({ linkPrefix }: Operator, workId: string): string {
  return `${linkPrefix}works/${workId}`;
}

/** Finds the work in a pasted link, also amid the title that was shared with it. */
export function workIdInLink(pasted: string): string | null {
  return WORK_LINK.exec(pasted)?.[1] ?? null;
}
