import type { Genre } from '@meguri/domain/genre';

export interface SampleJob {
  /** The name of a sample account. */
  owner: string;
  genre: Genre;
  title: string;
  description: string;
  budgetYen: number;
  daysLeft: number;
  status?: 'closed';
  /** By the name of the creator who replied. The creator writes first, then they take turns. */
  threads?: Record<string, string[]>;
}

/** Newest first. */
export const JOBS: SampleJob[] = [
  {
    owner: 'viewer',
    genre: 'illustration',
    title: 'A woodland picture for a nursery wall',
    description:
      'One calm picture with a sleeping animal, to print at A2. Greens and warm light, no lettering. It is for our home only.',
    budgetYen: 25_000,
    daysLeft: 30,
    threads: {
      bracken: [
        'I would love to draw this. Is “Fox Among Fireflies” close to the mood you have in mind?',
        'Very close! Could it be a badger? There is a family joke involved.',
        'A badger it is. I can send two rough sketches by Friday.',
      ],
      yofukashi: [
        'Hello! I mostly draw night scenes and very round birds. Would a sleeping owl suit the room?',
      ],
    },
  },
  {
    owner: 'shiori',
    genre: 'illustration',
    title: '短編集の表紙イラストをお願いします',
    description:
      '文庫サイズの個人誌（100部）の表紙です。夜の駅か電車をモチーフに、題字を入れる余白を上に残してください。ラフの確認は一回を予定しています。',
    budgetYen: 40_000,
    daysLeft: 45,
    threads: {
      yofukashi: [
        'はじめまして。夜の電車はいちばん好きな題材です。「終電は月の下」のような色味はいかがでしょうか。',
        'まさにあの絵を思い浮かべていました。裏表紙まで線路をつなげることはできますか？',
        'できます。背幅が決まったら教えてください。来週中にラフをお送りします。',
        'ありがとうございます。背幅は9ミリの予定です。楽しみにしています。',
      ],
    },
  },
  {
    owner: 'bracken',
    genre: 'poem',
    title: 'Twelve short verses for a calendar',
    description:
      'Four lines for each month, to sit under a drawing of a plant or an animal. Rhyme is welcome but not required. Your name goes on the cover.',
    budgetYen: 36_000,
    daysLeft: 60,
    threads: {
      margins: [
        'Here is February, on approval: “Nothing yet, the garden said. / Underneath, it lied.”',
        'That is two lines, and I want it anyway. Can you do the other eleven?',
      ],
    },
  },
  {
    owner: 'tsuchi',
    genre: 'photo',
    title: '器の写真撮影（20点ほど）',
    description:
      '展示会の案内状と通販ページに使います。自然光で、釉薬の色がそのまま伝わる写真が希望です。器はこちらから発送します。',
    budgetYen: 60_000,
    daysLeft: 14,
  },
  {
    owner: 'thimble',
    genre: 'manga',
    title: 'A one-page comic on how to wash wool',
    description:
      'Four panels, black and white, to go in the parcel with every order. It should be funny enough that people read it before they shrink something.',
    budgetYen: 15_000,
    daysLeft: 21,
  },
  {
    owner: 'aizuri',
    genre: 'item',
    title: '個展の記念品に、藍色の豆皿を30枚',
    description:
      '直径9センチ前後で、一枚ずつ色の出方がちがってかまいません。まず見本を二枚お願いします。送料は別にお支払いします。',
    budgetYen: 90_000,
    daysLeft: 90,
  },
  {
    owner: 'komawari',
    genre: 'novel',
    title: '「ねこの郵便屋さん」のノベライズ',
    description:
      '小学校中学年向けに、二万字ほどの読みものにしてくださる方を探しています。漢字にはルビをお願いします。',
    budgetYen: 120_000,
    daysLeft: 3,
  },
  {
    owner: 'nagi',
    genre: 'short_story',
    title: 'A very short story to open a photo book',
    description: 'About 500 words, set by the sea. I have found a writer now. Thank you, everyone.',
    budgetYen: 20_000,
    daysLeft: 7,
    status: 'closed',
  },
];
