import type { Account } from '@meguri/domain/account';
import type { Locale, ProfileFields } from '@meguri/domain/user';
import { compact, zip } from 'es-toolkit';
import { pendant } from './art/craft/jewellery';
import { cranePair } from './art/craft/origami';
import { catAtWindow, fox } from './art/illustration/animals';
import { fernPlate, shrub } from './art/illustration/botanical';
import { camellia } from './art/illustration/plants';
import { tiles } from './art/illustration/tiles';
import { pond, whale } from './art/illustration/waterLife';
import { postcat, robot } from './art/manga/cast';
import { headshot } from './art/manga/pages';
import { starTrails } from './art/photo/nightSkies';
import type { Scene } from './art/picture';
import type { SampleWork } from './sampleWork';
import { ENGLISH_CRAFTS, JAPANESE_CRAFTS } from './works/crafts';
import { ENGLISH_COMICS } from './works/englishComics';
import { ENGLISH_POEMS } from './works/englishPoems';
import { JAPANESE_MANGA } from './works/japaneseManga';
import { JAPANESE_POEMS } from './works/japanesePoems';
import { NATURE } from './works/nature';
import { NIGHTS } from './works/nights';
import { PHOTOS } from './works/photos';
import { PRINTS } from './works/prints';
import { ENGLISH_PROSE, JAPANESE_PROSE } from './works/prose';

export interface SampleAccount extends Omit<ProfileFields, 'handle'> {
  /** The handle and the mail address are made from it. */
  name: string;
  locale: Locale;
  avatar: Scene;
  role?: Account['role'];
  /** Oldest first. */
  works: SampleWork[];
}

export const SAMPLE_PASSWORD = 'meguri-sample';

export function emailOf(name: string): string {
  return `${name}@meguri.example`;
}

export function handleOf(name: string): string {
  return `sample_${name}`;
}

function interleave(poems: SampleWork[], stories: SampleWork[]): SampleWork[] {
  return compact(zip(poems, stories).flat());
}

export const ACCOUNTS: SampleAccount[] = [
  {
    name: 'viewer',
    displayName: 'Sample Viewer',
    bio: 'A sample account that posts nothing and looks at everything.',
    locale: 'en',
    avatar: whale,
    works: [],
  },
  {
    name: 'moderator',
    displayName: 'Sample Moderator',
    bio: 'A sample account that can review reports.',
    locale: 'en',
    avatar: tiles(2, ['#f3e7cf', '#e94560', '#0f3460']),
    role: 'moderator',
    works: [],
  },
  {
    name: 'aizuri',
    displayName: '藍摺堂',
    bio: 'サンプルアカウントです。海と山と季節の花を、木版画ふうに描いています。',
    locale: 'ja',
    avatar: pond('#173a66', ['#dd3f2a', '#dd3f2a', '#f0a030']),
    works: PRINTS,
  },
  {
    name: 'bracken',
    displayName: 'Fox & Bracken',
    bio: 'A sample account. Picture-book animals, plants and long walks.',
    locale: 'en',
    avatar: fox,
    works: NATURE,
  },
  {
    name: 'yofukashi',
    displayName: 'よふかし画室',
    bio: 'サンプルアカウントです。夜の街と、人と、まるい生きものの絵。',
    locale: 'ja',
    avatar: catAtWindow,
    works: NIGHTS,
  },
  {
    name: 'shiori',
    displayName: '栞文庫',
    bio: 'サンプルアカウントです。暮らしの詩と、少しふしぎな物語を書きます。',
    locale: 'ja',
    avatar: shrub({ ground: '#f1e2c0', plant: camellia, colors: ['#d62f3f'] }),
    works: interleave(JAPANESE_POEMS, JAPANESE_PROSE),
  },
  {
    name: 'margins',
    displayName: 'Wide Margins',
    bio: 'A sample account. Poems and stories about small kindnesses and odd jobs.',
    locale: 'en',
    avatar: fernPlate(''),
    works: interleave(ENGLISH_POEMS, ENGLISH_PROSE),
  },
  {
    name: 'komawari',
    displayName: 'こまわり舎',
    bio: 'サンプルアカウントです。ねこやうさぎの短いまんがを描いています。',
    locale: 'ja',
    avatar: headshot(postcat('happy'), '#e8604f'),
    works: JAPANESE_MANGA,
  },
  {
    name: 'bolt',
    displayName: 'Bolt & Bear Comics',
    bio: 'A sample account. Small comics about a bear and a very literal robot.',
    locale: 'en',
    avatar: headshot(robot('calm'), '#5fc4d9'),
    works: ENGLISH_COMICS,
  },
  {
    name: 'nagi',
    displayName: '凪 Nagi Photo',
    bio: 'サンプルアカウントです。海と空と光。 A sample account: sea, sky and light.',
    locale: 'ja',
    avatar: starTrails,
    works: PHOTOS,
  },
  {
    name: 'tsuchi',
    displayName: '土と糸の工房',
    bio: 'サンプルアカウントです。器と手まりと折り紙をつくっています。',
    locale: 'ja',
    avatar: cranePair({ wall: '#e6dfd0', table: '#8a6242' }, '#27569a', '#dc3a3f'),
    works: JAPANESE_CRAFTS,
  },
  {
    name: 'thimble',
    displayName: 'Thimble & Kiln',
    bio: 'A sample account. Knitting, jewellery and the occasional pot.',
    locale: 'en',
    avatar: pendant('#7d5a78', '#f29a1f'),
    works: ENGLISH_CRAFTS,
  },
];
