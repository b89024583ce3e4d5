import type { Device, NotificationEvent } from '@meguri/domain/notification';
import type { Locale } from '@meguri/domain/user';
import { createHash } from 'node:crypto';
import type { PushMessage } from '../ports/PushSender';
import { addressTo, type Announcement } from './announcement';

/** `sender` heads the push: the name of who acted, or the app's. */
export function pushMessage(
  announcement: Announcement,
  sender: string,
  { userId, token, locale }: Device & { userId: string },
): PushMessage {
  const payload = addressTo(userId, announcement);
  return {
    token,
    title: sender,
    body: describeEvent(announcement.event)[locale],
    payload: JSON.stringify(payload),
    collapseId: createHash('sha256').update(payload.id).digest('base64url'),
  };
}

// A lock screen is no private place, so a reply's own text is never sent.
function describeEvent(event: NotificationEvent): Record<Locale, string> {
  if (event.type === 'new_work') {
    return { en: `Posted a new work: ${event.title}`, ja: `新作「${event.title}」を投稿しました` };
  }
  if (event.type === 'job_reply') {
    return { en: `Replied about: ${event.title}`, ja: `依頼「${event.title}」に返信しました` };
  }
  const points = `${event.points.toLocaleString('en')} pt`;
  return {
    paid: { en: `You bought ${points}`, ja: `${points}を購入しました` },
    failed: { en: `Your purchase of ${points} failed`, ja: `${points}を購入できませんでした` },
    refunded: {
      en: `Your purchase of ${points} was refunded`,
      ja: `${points}の購入が返金されました`,
    },
  }[event.outcome];
}
