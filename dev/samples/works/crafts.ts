import { pot } from '../art/craft/ceramics';
import { bracelet, moonEarrings, pendant } from '../art/craft/jewellery';
import { knit } from '../art/craft/knitting';
import { craneMobile, cranePair } from '../art/craft/origami';
import { temari } from '../art/craft/temari';
import { craft } from '../sampleWork';

export const JAPANESE_CRAFTS = [
  craft({
    title: '海鼠釉の茶碗',
    caption: '口もとの白い釉薬が、窯のなかで思ったより流れてくれました。径12センチ。',
    tags: '陶芸 器 和風 ceramics',
    related: ['金継ぎ'],
    alt: '白い釉薬が流れる紺色の茶碗に、抹茶が入っている。',
    scene: pot({
      form: 'bowl',
      glaze: '#1f3566',
      overglaze: '#cfdce6',
      drink: '#8fb03f',
      wall: '#b8a88f',
      table: '#5a3d2b',
    }),
  }),
  craft({
    title: '八重菊の手まり',
    caption: '絹糸を五色、二十段。芯には鈴を入れてあります。',
    tags: '手まり 和風 花 handmade',
    alt: '紺の地に、白から紅へ色の変わる菊をかがった手まり。',
    scene: temari(
      { wall: '#8f2a33', table: '#2e2020' },
      {
        base: '#1a1f45',
        threads: ['#fff3c9', '#ffffff', '#f9c2cf', '#f07f9a', '#d92f4f'],
        petals: 8,
      },
    ),
  }),
  craft({
    title: '友禅紙の親子鶴',
    caption: '大きいほうは24センチ角、小さいほうはその切れはしから。',
    tags: '折り紙 和風 鳥 origami',
    usageScope: 'non_commercial_credit',
    alt: '小花柄の赤い折り鶴と、小さな金色の折り鶴。',
    scene: cranePair({ wall: '#2a4a52', table: '#c9a578' }, '#dc3a3f', '#e0ac3a'),
  }),
  craft({
    title: '青磁の一輪挿し',
    caption: '一輪しか入らないので、迷わなくてすみます。',
    tags: '陶芸 器 花 ceramics',
    alt: '赤い椿を一輪挿した、首の細い青磁の花器。',
    scene: pot({
      form: 'bottle',
      glaze: '#7fb8a5',
      overglaze: '#c4e2d4',
      wall: '#e6dfd0',
      table: '#8a6242',
    }),
  }),
  craft({
    title: 'ラムネ色のとんぼ玉',
    caption: 'バーナーでひと粒ずつ巻いて、腕輪にしました。',
    tags: 'アクセサリー ガラス 夏 jewellery',
    alt: '麻布の上に、水色や青のガラス玉の腕輪と、ばらの玉が五つ。',
    scene: bracelet('#e9e2d3', ['#5fc9d9', '#2f7fc9', '#bfeee6', '#3fb5a0', '#8fb0f0']),
  }),
  craft({
    title: '手まり三姉妹',
    caption: '同じかがり方でも、花びらの数で性格が変わります。',
    tags: '手まり 和風 handmade',
    allowShare: false,
    alt: '青、橙、緑の菊模様の手まりが三つ、木の台にならぶ。',
    scene: temari(
      { wall: '#dfe3d5', table: '#b88f62' },
      {
        base: '#f6efdf',
        threads: ['#f2c230', '#9fd4e6', '#4f9ad1', '#27569a', '#14295a'],
        petals: 8,
      },
      {
        base: '#8f1f2b',
        threads: ['#ffffff', '#ffe08a', '#f7b03f', '#f07f2e', '#fff3d6'],
        petals: 6,
      },
      {
        base: '#14332b',
        threads: ['#f7b6c2', '#ffffff', '#cfe89a', '#7fbf6a', '#f6efdf'],
        petals: 5,
      },
    ),
  }),
  craft({
    title: '飴釉の土瓶',
    caption: '注ぎ口を七回つくり直して、やっと垂れなくなりました。',
    tags: '陶芸 器 暮らし',
    alt: '籐の持ち手がついた、飴色の丸い土瓶。',
    scene: pot({
      form: 'teapot',
      glaze: '#6b3414',
      overglaze: '#c9822e',
      wall: '#5f7360',
      table: '#d1b48c',
    }),
  }),
  craft({
    title: '十二羽のモビール',
    caption: '千羽は無理でも、十二羽なら日曜日のうちに。',
    tags: '折り紙 鳥 暮らし origami',
    usageScope: 'personal_only',
    alt: '色とりどりの折り鶴が、三本の糸に四羽ずつ下がっている。',
    scene: craneMobile(['#e8604f', '#f5a03f', '#f2cf4a', '#5fbf9f', '#4f93d1', '#9a7fd9']),
  }),
];

export const ENGLISH_CRAFTS = [
  craft({
    title: 'Snow Star Mittens',
    caption: 'Two of them, and the same size. A personal first.',
    tags: 'knitting winter handmade 編み物',
    related: ['Five Small Winters'],
    alt: 'A pair of red mittens knitted with white stars, on pale linen.',
    scene: knit({
      garment: 'mittens',
      chart: 'stars',
      yarns: ['#bf2a35', '#f9f1e2', '#f9f1e2'],
      ground: '#ddd5c4',
    }),
  }),
  craft({
    title: 'Rock Pool Pendant',
    caption: 'A pear-cut piece of bottle glass in a brass setting. Worth nothing, took a month.',
    tags: 'jewellery glass sea handmade',
    alt: 'A faceted sea-green teardrop on a brass chain, on dark blue cloth.',
    scene: pendant('#1a2740', '#2fc4b2'),
  }),
  craft({
    title: 'The Monday Mug',
    caption: 'Speckled stoneware. Holds a pint, because it has to.',
    tags: 'ceramics coffee handmade 陶芸',
    usageScope: 'commercial_ok',
    alt: 'A steaming teal mug of coffee with a cream glaze running from its rim.',
    scene: pot({
      form: 'mug',
      glaze: '#1f7a80',
      overglaze: '#f2e6cf',
      drink: '#5a3219',
      wall: '#d98f6b',
      table: '#e0c7a0',
    }),
  }),
  craft({
    title: 'Treeline Bobble Hat',
    caption: 'The bobble used a third of the cream. No regrets.',
    tags: 'knitting winter forest',
    alt: 'A green hat knitted with rows of cream fir trees, with a large bobble.',
    scene: knit({
      garment: 'hat',
      chart: 'firs',
      yarns: ['#24594a', '#f6edd9', '#e6ac3a'],
      ground: '#d9b08f',
    }),
  }),
  craft({
    title: 'Moonrise Earrings',
    caption: 'Sawn from brass sheet, with a pearl and an amethyst each.',
    tags: 'jewellery moon handmade 月',
    allowShare: false,
    alt: 'Two brass crescent earrings with pearls and violet drops, on a cream card.',
    scene: moonEarrings('#7d5a78', '#8f5fd1'),
  }),
  craft({
    title: 'Moon Jar, Nearly',
    caption: 'Thrown as two bowls and joined at the middle, like most good things.',
    tags: 'ceramics minimal botanical',
    alt: 'A round white jar with three stems of eucalyptus against a slate wall.',
    scene: pot({
      form: 'jar',
      glaze: '#e3d9c9',
      overglaze: '#faf6ee',
      wall: '#39434f',
      table: '#9a7452',
    }),
  }),
  craft({
    title: 'The Eleven-Month Jumper',
    caption:
      'Begun for one winter and finished for the next. The close-up is clear enough to knit from.',
    tags: 'knitting pattern winter 編み物',
    pointPrice: 300,
    usageScope: 'personal_only',
    related: ['Dropped Stitch'],
    alt: 'A navy jumper with bands of cream and rust diamonds, laid flat.',
    scene: knit({
      garment: 'jumper',
      chart: 'diamonds',
      yarns: ['#22355e', '#f4ead5', '#d9763a'],
      ground: '#c9d3cf',
    }),
  }),
  craft({
    title: 'Marmalade Beads',
    caption: 'Fifteen glass beads that everyone wants to eat, and five spares.',
    tags: 'jewellery glass autumn',
    alt: 'A bracelet of amber, orange and red glass beads on dark green cloth.',
    scene: bracelet('#1f3a33', ['#f29a1f', '#d9531e', '#f7c95a']),
  }),
];
