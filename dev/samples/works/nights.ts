import { catAtWindow, perchedBirds } from '../art/illustration/animals';
import { meadow } from '../art/illustration/botanical';
import { daisy } from '../art/illustration/plants';
import { portrait } from '../art/illustration/portrait';
import { tiles } from '../art/illustration/tiles';
import { town } from '../art/illustration/town';
import { illustration } from '../sampleWork';

export const NIGHTS = [
  illustration({
    title: '終電は月の下',
    caption: '窓の数だけ、今日を終えた人がいる。',
    tags: '夜 街 月 電車 night',
    related: ['終電'],
    alt: '満月の夜、家々の灯りを背に、三両の電車が高架橋を渡る。',
    scene: town({
      sky: ['#141a47', '#454091', '#c9789f'],
      walls: ['#3d3a7a', '#55408a', '#2f4278'],
      night: 'train',
    }),
  }),
  illustration({
    title: 'B面の三曲目',
    caption: '誰にも教えていない、いちばん好きな曲。',
    tags: '人物 オリジナル 音楽 portrait',
    alt: '黄色いヘッドホンをつけ、目を閉じて聴き入る紺色のボブの人。',
    scene: portrait({
      ground: '#f08a8f',
      skin: '#ffe2cf',
      hair: '#27305c',
      clothes: '#f9f3e6',
      accent: '#f7c739',
      cut: 'bob',
      wears: 'headphones',
    }),
  }),
  illustration({
    title: '窓辺の見張り番',
    caption: '毎晩九時、月がちゃんと出ているか確かめる係です。',
    tags: '猫 夜 月 動物 cats',
    usageScope: 'personal_only',
    alt: 'アーチ窓の前に座り、満月と街を眺める黒猫の後ろ姿。',
    scene: catAtWindow,
  }),
  illustration({
    title: '屋根の上の花火',
    caption: '会場まで行かない派です。音が二秒おくれて届くのがいい。',
    tags: '夏 夜 花火 街',
    alt: '家なみの上の夜空に、金、桃、水色の花火がひらく。',
    scene: town({
      sky: ['#080b24', '#1a1a4a', '#53306b'],
      walls: ['#2a2550', '#3b2a55'],
      night: 'fireworks',
    }),
  }),
  illustration({
    title: 'シマエナガ会議',
    caption: '本日の議題「さむい」。全会一致で可決されました。',
    tags: '動物 鳥 冬 birds',
    usageScope: 'non_commercial_credit',
    alt: '赤い実のついた雪の枝に、白くて丸い小鳥が三羽ならぶ。',
    scene: perchedBirds({
      sky: ['#6f9fd1', '#c9def0'],
      breast: '#ffffff',
      wing: '#3b3238',
      season: 'winter',
    }),
  }),
  illustration({
    title: 'ネオンと小雨',
    caption: '配色の案出しに生成AIを使い、そこから描き起こしました。',
    tags: '夜 街 雨 night city',
    madeWithAi: true,
    alt: '雨の降る高層ビル街に、桃色と水色の看板がにじむ。',
    scene: town({
      sky: ['#0b1830', '#17506b', '#2a9aa0'],
      walls: ['#12233f', '#1d2a52', '#2b1f4a'],
      night: 'rain',
    }),
  }),
  illustration({
    title: '椿の髪かざり',
    caption: '祖母の着物を、はじめて自分で着られた日。',
    tags: '人物 オリジナル 和風 花',
    pointPrice: 150,
    allowShare: false,
    related: ['雪椿'],
    alt: '黒髪をおだんごに結い、赤い椿を挿した着物の人。',
    scene: portrait({
      ground: '#c9b27c',
      skin: '#ffe6d6',
      hair: '#2a2230',
      clothes: '#7d1f33',
      accent: '#dc3545',
      cut: 'bun',
      wears: 'camellia',
      eyes: '#9a5a3a',
    }),
  }),
  illustration({
    title: 'クリームソーダのタイル',
    caption: '喫茶店の床にしたい柄。並べ方はAIにまかせました。',
    tags: '模様 フリー素材 レトロ pattern',
    madeWithAi: true,
    usageScope: 'commercial_ok',
    alt: 'ミント、クリーム、さくらんぼ色の円と弧がならぶタイル模様。',
    scene: tiles(5, ['#fff6e0', '#7fd6b4', '#2fa58a', '#f7b6c2', '#e5485f']),
  }),
  illustration({
    title: '夜ふかしのマーガレット',
    caption: '街灯の下の花壇は、いつ眠っているんだろう。',
    tags: '花 夜 flowers',
    alt: '濃紺の闇に、白とうす桃色のマーガレットが浮かぶ。',
    scene: meadow({
      ground: '#171d3d',
      plant: daisy,
      colors: ['#fffaf0', '#fffaf0', '#f9cfdc'],
      green: '#4f9a8f',
    }),
  }),
  illustration({
    title: '雪の坂の町',
    caption: '雪が積もると、町じゅうが小声になる。',
    tags: '冬 夜 街 雪 winter',
    usageScope: 'personal_only',
    alt: '三日月の下、雪をかぶった色とりどりの家が坂に重なる。',
    scene: town({
      sky: ['#14264d', '#3d649a', '#8fb0d1'],
      walls: ['#b5534a', '#d19a4f', '#3f7d86', '#5a5f9a'],
      night: 'snow',
    }),
  }),
];
