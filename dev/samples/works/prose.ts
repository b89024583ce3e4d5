import { prose } from '../sampleWork';

export const JAPANESE_PROSE = [
  prose('short_story', 'vendingMachine', {
    title: '峠の自動販売機',
    caption: '三分で読めます。あたたかい飲みものとどうぞ。',
    tags: '掌編 冬 ほのぼの',
  }),
  prose('novel', 'lostProperty1', {
    title: '終点遺失物係　一　傘',
    caption: '終点の駅には、形のない忘れものも届く。全三話。',
    tags: '連載 電車 ファンタジー 雨',
    direction: 'vertical',
    related: ['終電は月の下'],
  }),
  prose('short_story', 'shogi', {
    title: '封じ手',
    caption: '一年に一手ずつ指す将棋の話。',
    tags: '掌編 家族 手紙',
    direction: 'vertical',
  }),
  prose('short_story', 'catInterview', {
    title: '面接',
    caption: '選ぶ側だと思っていました。',
    tags: '掌編 猫 ユーモア',
    related: ['おくりもの'],
  }),
  prose('novel', 'lostProperty2', {
    title: '終点遺失物係　二　鼻歌',
    caption: '持ち主が、なくしたことに気づいていない場合。',
    tags: '連載 電車 ファンタジー 音楽',
    direction: 'vertical',
    follows: '終点遺失物係　一　傘',
  }),
  prose('short_story', 'elevator', {
    title: '定員',
    caption: '怪談です。夜にひとりでエレベーターに乗る方はご注意ください。',
    tags: '掌編 怪談 夜',
    sensitive: true,
  }),
  prose('novel', 'indigo', {
    title: '藍の機嫌',
    caption: '紺屋に奉公した少女の一年。読み切りの時代小説です。',
    tags: '時代小説 和風 読み切り',
    related: ['沖つ白波'],
  }),
  prose('short_story', 'marsRain', {
    title: '火星の天気予報',
    caption: '降水確率は、ずっと〇パーセント。',
    tags: '掌編 sf 雨 星',
    pointPrice: 50,
  }),
  prose('novel', 'lostProperty3', {
    title: '終点遺失物係　三　いってきます',
    caption: '最終話。棚のいちばん奥の箱のこと。',
    tags: '連載 電車 ファンタジー 家族',
    direction: 'vertical',
    pointPrice: 150,
    follows: '終点遺失物係　二　鼻歌',
  }),
  prose('short_story', 'lunchbox', {
    title: '卵焼きの暗号',
    caption: '口をきかなかった三年間の通信記録。',
    tags: '掌編 家族 暮らし',
    direction: 'vertical',
  }),
];

export const ENGLISH_PROSE = [
  prose('short_story', 'echo', {
    title: 'The Echo Retires',
    caption: 'A three-minute story about a steady job.',
    tags: 'flashfiction mountains humour',
    related: ['Five Ridges Home'],
  }),
  prose('novel', 'island1', {
    title: 'The Errata Office, Part One',
    caption: 'A junior clerk is sent to tell an island that it does not exist. In three parts.',
    tags: 'serial sea maps fantasy',
    related: ['灯台と月'],
  }),
  prose('short_story', 'piano', {
    title: 'The Piano Upstairs',
    caption: 'For anyone with thin ceilings.',
    tags: 'flashfiction music city',
  }),
  prose('short_story', 'dragon', {
    title: 'Minutes of the Dragon Subcommittee',
    caption: 'Approved as a true record.',
    tags: 'flashfiction fantasy humour',
  }),
  prose('novel', 'island2', {
    title: 'The Errata Office, Part Two',
    caption: 'In which the island is measured, and does not hold still.',
    tags: 'serial sea maps fantasy',
    follows: 'The Errata Office, Part One',
  }),
  prose('short_story', 'probe', {
    title: 'Low Power Mode',
    caption: 'A space probe chooses what to switch off.',
    tags: 'flashfiction sf stars robots',
    pointPrice: 40,
    related: ['Two Hours of North'],
  }),
  prose('novel', 'orchard', {
    title: 'The Grafting Book',
    caption:
      'One tree, nine kinds of apple, and a will with a condition. Complete in four chapters.',
    tags: 'family botanical autumn complete',
  }),
  prose('short_story', 'soup', {
    title: 'Serves Four',
    caption: 'A story in the margins of a recipe.',
    tags: 'flashfiction family food',
    allowShare: false,
  }),
  prose('novel', 'island3', {
    title: 'The Errata Office, Part Three',
    caption: 'The last part. A correction is issued.',
    tags: 'serial sea maps fantasy',
    pointPrice: 150,
    follows: 'The Errata Office, Part Two',
  }),
  prose('short_story', 'timeTraveller', {
    title: 'An Ordinary Tuesday',
    caption: 'Why would anyone travel to see this?',
    tags: 'flashfiction sf coffee',
  }),
];
