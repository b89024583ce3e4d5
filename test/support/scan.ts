import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { ports } from './backend';

const ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;

/** The paths of all documents, in any collection, that have one of the texts in their path or data. */
export async function documentsNaming(texts) {
  // The SDKs cannot ask for the documents of every collection at once.
  const response = await fetch(`http://${LOOPBACK}:${ports.firestore}/v1/${ROOT}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter(
      ({ document }) => document && texts.some(text => JSON.stringify(document).includes(text)),
    )
    .map(({ document }) => document.name.replace(`${ROOT}/`, ''))
    .sort();
}
