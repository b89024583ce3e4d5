import { GENRES } from '@meguri/domain/genre';
import { LIMITS } from '@meguri/domain/limits';
import { visibleText } from '@meguri/domain/text/tokens';
import { profileFieldsSchema } from '@meguri/domain/user';
import { USAGE_SCOPES, workFieldsSchema } from '@meguri/domain/work';
import { ACCOUNTS, handleOf } from '../accounts';
import { isJapanese } from '../art/lettering';
import { group } from '../art/svg';
import { createDice } from '../dice';
import { JOBS } from '../jobs';
import { toWorkFields } from '../sampleWork';

const works = ACCOUNTS.flatMap(account => account.works);
const titles = works.map(work => work.listing.title);

describe('the sample catalogue', () => {
  it.each(GENRES)('has %s in both languages', genre => {
    const ofGenre = works.filter(work => work.genre === genre);
    expect(new Set(ofGenre.map(work => isJapanese(work.listing.title))).size).toBe(2);
  });

  it('holds only profiles and works that the forms would accept unchanged', () => {
    for (const { name, displayName, bio } of ACCOUNTS) {
      const profile = { handle: handleOf(name), displayName, bio };
      expect(profileFieldsSchema.parse(profile)).toEqual(profile);
    }
    for (const fields of works.map(toWorkFields)) {
      expect(workFieldsSchema.parse(fields)).toEqual(fields);
    }
  });

  it('offers a download under every usage scope', () => {
    expect(works.map(work => work.listing.usageScope)).toEqual(
      expect.arrayContaining([...USAGE_SCOPES]),
    );
  });

  it('links each work by a title that exactly one work has', () => {
    const linked = works.flatMap(({ listing }) =>
      [listing.follows ?? [], listing.related ?? []].flat(),
    );
    expect(new Set(titles).size).toBe(titles.length);
    expect(titles).toEqual(expect.arrayContaining(linked));
  });

  it('has job requests and threads of sample accounts only', () => {
    const parties = JOBS.flatMap(job => [job.owner, ...Object.keys(job.threads ?? {})]);
    expect(ACCOUNTS.map(account => account.name)).toEqual(expect.arrayContaining(parties));
  });

  it('has no broken markup in its texts', () => {
    for (const { body = '' } of works) {
      expect(visibleText(body)).not.toMatch(/[《》｜[\]*]/);
    }
  });

  it('draws every picture from whole values, and describes it', () => {
    for (const { scene, alt } of works.flatMap(work => work.pictures ?? [])) {
      expect([alt, /NaN|undefined/.test(group({}, scene(createDice(alt))))]).toEqual([alt, false]);
      expect(alt).toMatch(new RegExp(`^.{1,${LIMITS.altText}}$`, 'u'));
    }
  });
});
