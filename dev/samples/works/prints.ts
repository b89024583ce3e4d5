import { shrub, tossed } from '../art/illustration/botanical';
import { mountains } from '../art/illustration/mountains';
import { camellia, ginkgo, hydrangea } from '../art/illustration/plants';
import { pond } from '../art/illustration/waterLife';
import { woodblock } from '../art/illustration/woodblock';
import { illustration } from '../sampleWork';

export const PRINTS = [
  illustration({
    title: '沖つ白波',
    caption: '藍の濃淡だけで、どこまで水の重さが出せるか。波頭の爪は一本ずつ向きを変えています。',
    tags: '和風 海 木版画風 sea',
    usageScope: 'non_commercial_credit',
    related: ['海の五句'],
    alt: '白い波頭を立てる藍色の大波。遠くに小さな富士と赤い日。',
    scene: woodblock({
      subject: 'wave',
      sky: ['#d9b98a', '#f1e2c0', '#f1e2c0'],
      sea: '#173a66',
      sun: { x: 620, y: 210, radius: 84, color: '#cf4630' },
      inscription: '沖つ白波',
    }),
  }),
  illustration({
    title: '雨あがりの紫陽花',
    caption: '同じ株なのに、毎年すこしずつ色がちがう。今年は青が勝ちました。',
    tags: '花 雨 紫陽花 flowers',
    alt: '水色の地に、青と紫の紫陽花が四つ咲いている。',
    scene: shrub({
      ground: '#d5e7ea',
      plant: hydrangea,
      colors: ['#8a6fd1', '#4f7fd9', '#5a6fd6'],
      green: '#2f7360',
    }),
  }),
  illustration({
    title: '朝焼けの富士',
    caption: '夏の終わりの早朝、山肌が数分だけ赤くなります。',
    tags: '和風 山 木版画風',
    pointPrice: 120,
    usageScope: 'personal_only',
    alt: '青海波の海の向こうに、雪をのせた赤い富士がそびえる。',
    scene: woodblock({
      subject: 'fuji',
      sky: ['#24557f', '#9cc3c9', '#f6d9a8', '#f6d9a8'],
      sea: '#1f5560',
      sun: { x: 620, y: 330, radius: 70, color: '#fff3d6' },
      inscription: '朝焼富士',
    }),
  }),
  illustration({
    title: '三匹の錦鯉',
    caption: 'いちばん小さいのが、いちばんよく食べます。',
    tags: '和風 動物 鯉 animals',
    alt: '睡蓮の浮かぶ深緑の池を、紅白と金の錦鯉が三匹泳ぐ。',
    scene: pond('#14565c', ['#f0a030', '#dd3f2a', '#dd3f2a']),
  }),
  illustration({
    title: '湖の鳥居',
    caption: '始発のバスで着くと、まだ誰もいませんでした。',
    tags: '風景 山 和風 landscape',
    usageScope: 'personal_only',
    alt: '桃色の朝もやの湖に朱色の鳥居が立ち、奥に山なみが重なる。',
    scene: mountains({
      sky: ['#7f8fc9', '#f0b3bd', '#ffe6c9'],
      haze: '#f6cfcb',
      land: '#34346b',
      sun: { x: 560, y: 400, radius: 66, color: '#fffaf0' },
      foreground: 'lake',
    }),
  }),
  illustration({
    title: '銀杏ちらし',
    caption: '手ぬぐい用に考えた柄です。包み紙やブックカバーにもどうぞ。',
    tags: '秋 模様 フリー素材 pattern',
    usageScope: 'commercial_ok',
    alt: '紺の地いちめんに、黄色い銀杏の葉が散っている。',
    scene: tossed({
      ground: '#1b2a4a',
      plant: ginkgo,
      colors: ['#f2c230', '#e8a222', '#f5dd85', '#b9b94a'],
    }),
  }),
  illustration({
    title: '月下の荒磯',
    caption: '夜の海は、音のほうが先に届く。',
    tags: '和風 海 月 夜 木版画風',
    allowShare: false,
    alt: '大きな満月の下、いくえにも重なって寄せる夜の波。',
    scene: woodblock({
      subject: 'surf',
      sky: ['#10162f', '#33467a', '#33467a'],
      sea: '#14264d',
      sun: { x: 480, y: 330, radius: 190, color: '#f3d98b' },
      inscription: '月下荒磯',
    }),
  }),
  illustration({
    title: '雪椿',
    caption: '雪の日の庭で、そこだけ体温があるように見えました。',
    tags: '花 冬 和風 flowers',
    alt: '雪の舞う墨色の地に、赤と白の椿が咲く。',
    scene: shrub({
      ground: '#23252e',
      plant: camellia,
      colors: ['#f7eee6', '#d62f3f', '#d62f3f'],
      green: '#3f7d5a',
    }),
  }),
  illustration({
    title: '帰り舟',
    caption: '凪の夕方、港へ戻る二艘。海は青海波の文様にしました。',
    tags: '和風 海 夕焼け 木版画風',
    alt: '大きな夕日を背に、白い帆の舟が二艘、文様の海をゆく。',
    scene: woodblock({
      subject: 'sails',
      sky: ['#e9895a', '#f8dca4', '#f8dca4'],
      sea: '#27566b',
      sun: { x: 440, y: 560, radius: 200, color: '#d2402e' },
      inscription: '夕凪帰帆',
    }),
  }),
];
