import { loadDraft, removeDraft, saveDraft } from '../drafts/DraftService';
import { blankValues } from '../drafts/DraftTransform';
import { POSTING_DEFAULTS } from '../options/postingDefaults';

const session = { uid: 'writer', localFiles: { removeKept: jest.fn() } };
const aDraft = body => ({
  id: 'novel',
  isEdit: false,
  values: { ...blankValues(POSTING_DEFAULTS.initial), body },
});

test('typing on while a late publish removes the draft keeps every part of the text', async () => {
  const published = aDraft(['one', 'two']);
  const typedOn = aDraft(['one', 'two and more']);
  await saveDraft(session, published, null);

  await Promise.all([removeDraft(session, 'novel'), saveDraft(session, typedOn, published.values)]);

  expect(await loadDraft(session, 'novel')).toEqual(typedOn);
});
