import { bear, cat, postcat, rabbit } from '../art/manga/cast';
import { coverPage, longStrip, storyPage } from '../art/manga/pages';
import { narrated, panel } from '../art/manga/panel';
import { gagManga, manga } from '../sampleWork';

const SERIES = 'ねこの郵便屋さん';
const [RED, BLUE, VIOLET] = ['#e8604f', '#4f93d1', '#8f7ad9'];

export const JAPANESE_MANGA = [
  manga(
    {
      title: `${SERIES}　第1話`,
      caption: 'あてなのない手紙をあずかりました。全3話です。',
      tags: '創作漫画 猫 ほのぼの cats',
      direction: 'rtl',
    },
    coverPage({
      title: SERIES,
      subtitle: '第1話　あてなのない手紙',
      color: RED,
      alt: '表紙。赤い帽子の白ねこが、手紙を持って町に立つ。',
      art: panel('street', postcat('calm', '', 'letter')),
    }),
    storyPage(RED, 'ねこが手紙の届け先をさがす。', [
      panel('street', postcat('puzzled', 'おや/住所のない/手紙だ', 'letter')),
      panel('tone', postcat('calm', '「いちばん/あたたかい/ひとへ」', 'letter')),
      panel('garden', bear('puzzled', 'ぼくは毛皮が/あついだけ')),
      panel(
        'room',
        postcat('calm', 'では/うさぎさん？', 'letter'),
        rabbit('smug', 'あたたかいのは/お茶のほうよ', 'cup'),
      ),
    ]),
    storyPage(RED, '雨のなか、手紙は自分あてだったと知る。', [
      panel('rain', postcat('sad', '一日さがしても/見つからない…', 'letter')),
      panel('rain', rabbit('calm', 'それね/町のみんなで/書いたの')),
      panel('burst', postcat('shocked', 'えっ')),
      panel(
        'joy',
        bear('happy', '雨の日も/来てくれる/きみあてだよ'),
        postcat('moved', '…たしかに/配達しました', 'letter'),
      ),
    ]),
  ),
  gagManga({
    title: 'はんぶんこ',
    caption: '計算は合っています。',
    tags: '4コマ 創作漫画 おやつ',
    color: '#f58fa8',
    summary: 'うさぎがケーキを半分ずつ食べつづける4コマ。',
    panels: [
      panel('room', rabbit('calm', 'くまさんに/半分/のこそう', 'cake')),
      panel('tone', rabbit('smug', 'のこりの/半分なら/いいよね', 'cake')),
      panel('gloom', rabbit('puzzled', 'そのまた/半分の/半分の…', 'plate')),
      panel(
        'room',
        bear('shocked', 'ぼくの/ケーキは？'),
        rabbit('smug', '理論上は/まだあるわ', 'plate'),
      ),
    ],
  }),
  manga(
    {
      title: `${SERIES}　第2話`,
      caption: '速達は、速く届けばいいというものでもないようです。',
      tags: '創作漫画 猫 ほのぼの 冬',
      direction: 'rtl',
      follows: `${SERIES}　第1話`,
    },
    coverPage({
      title: SERIES,
      subtitle: '第2話　冬眠中につき',
      color: BLUE,
      alt: '表紙。雪のなか、眠るくまの横でねこが困っている。',
      art: panel('snow', postcat('puzzled', '', 'letter'), bear('asleep')),
    }),
    storyPage(BLUE, 'ねこが冬眠中のくまを訪ねる。', [
      panel('snow', postcat('happy', 'くまさーん/速達でーす', 'letter')),
      panel('room', bear('asleep', 'ぐう')),
      panel('gloom', postcat('puzzled', 'ハンコが/ないと/渡せない', 'letter')),
      panel('room', postcat('smug', '起きるまで/少しだけ/待ちましょう'), bear('asleep')),
    ]),
    storyPage(BLUE, 'ふたりとも春まで眠ってしまう。', [
      narrated('三か月後', 'room', postcat('asleep'), bear('asleep')),
      panel('joy', bear('happy', 'ふああ/よくねた')),
      panel('burst', postcat('shocked', 'そ、速達/です！', 'letter')),
      panel(
        'garden',
        bear('calm', '「春になったら/あそぼう」/だって', 'letter'),
        postcat('smug', '時間ぴったり/ですね'),
      ),
    ]),
  ),
  manga(
    {
      title: '月からの出前',
      caption: '縦スクロールで、三十八万キロ降ります。',
      tags: '縦読み 創作漫画 月 おやつ',
      direction: 'strip',
    },
    longStrip({
      title: '月からの出前',
      color: '#f2a541',
      summary: '月のうさぎが傘で夜空を降り、くまに団子を届ける。',
      depths: ['#10143a', '#27306e', '#4f4a9a', '#b56f9b', '#f7b58a', '#fdeec9'],
      beats: [
        rabbit('happy', 'はい月見堂/お団子十本/ですね！', 'dango'),
        rabbit('calm', '地球まで/三十八万キロ', 'umbrella'),
        rabbit('puzzled', '…思ったより/遠いわね', 'umbrella'),
        rabbit('smug', '一本くらい/燃料よね', 'dango'),
        rabbit('asleep', '燃料…/燃料…', 'umbrella'),
        bear('shocked', 'あれっ/一本だけ？', 'dango'),
        rabbit('smug', '九本は/送料です'),
      ],
    }),
  ),
  gagManga({
    title: 'おくりもの',
    caption: 'ねこと暮らす人なら、一度は。',
    tags: '4コマ 創作漫画 猫 cats',
    usageScope: 'personal_only',
    related: ['ねこの時間割'],
    color: '#5fbf9f',
    summary: 'くまの贈りものより箱を気に入るねこの4コマ。',
    panels: [
      panel('room', bear('happy', '高級ベッドを/買ったよ', 'parcel'), cat('shocked', 'ぼくに？')),
      panel('joy', cat('moved', 'こんなのが/ずっと/ほしかった')),
      panel('tone', bear('smug', 'ふふふ/三万円/したからね')),
      panel('room', cat('happy', 'ぴったり！', 'box'), bear('sad', '中身は/あっちだよ')),
    ],
  }),
  manga(
    {
      title: `${SERIES}　第3話`,
      caption: '最終話。いちばん遠い届け先です。',
      tags: '創作漫画 猫 ほのぼの 月',
      direction: 'rtl',
      pointPrice: 100,
      follows: `${SERIES}　第2話`,
      related: ['月からの出前'],
    },
    coverPage({
      title: SERIES,
      subtitle: '第3話　月への手紙',
      color: VIOLET,
      alt: '表紙。満月の下に、ねこと手紙を持ったうさぎ。',
      art: panel('night', postcat('happy'), rabbit('calm', '', 'letter')),
    }),
    storyPage(VIOLET, 'ねこが月あての手紙をあずかり、池に映る月を見つける。', [
      panel(
        'night',
        rabbit('calm', '月の/おばあちゃんに/おねがい', 'letter'),
        postcat('shocked', '配達区域の/外です！'),
      ),
      panel('tone', postcat('puzzled', '屋根から/とんでも/だめだった')),
      panel('gloom', postcat('sad', '切手も/ぜんぜん/たりない', 'letter')),
      panel('pond', postcat('shocked', 'あっ/降りてきて/くれてる！')),
    ]),
    storyPage(VIOLET, '池の月に手紙を読むと、月がすこしゆれる。', [
      panel('pond', postcat('calm', 'こんばんは/読みあげますね', 'letter')),
      panel('night', postcat('happy', '「げんきです/にんじんも/たべてます」', 'letter')),
      narrated('月がすこし/ゆれました', 'pond'),
      panel('joy', rabbit('moved', 'おへんじは/あった？'), postcat('happy', 'わらって/いましたよ')),
    ]),
  ),
];
