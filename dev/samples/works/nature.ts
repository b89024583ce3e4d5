import { fox, perchedBirds } from '../art/illustration/animals';
import { fernPlate, meadow } from '../art/illustration/botanical';
import { mountains } from '../art/illustration/mountains';
import { poppy } from '../art/illustration/plants';
import { portrait } from '../art/illustration/portrait';
import { tiles } from '../art/illustration/tiles';
import { whale } from '../art/illustration/waterLife';
import { illustration } from '../sampleWork';

export const NATURE = [
  illustration({
    title: 'Poppies by the Bypass',
    caption: 'The council forgot to mow, and this is what happened.',
    tags: 'flowers botanical summer 花',
    usageScope: 'non_commercial_credit',
    related: ['Instructions for a Vacant Lot'],
    alt: 'Red, orange and pink poppies on long leafy stems against cream.',
    scene: meadow({
      ground: '#f8ecd7',
      plant: poppy,
      colors: ['#e23b2e', '#f2803a', '#e23b2e', '#f29aa0'],
    }),
  }),
  illustration({
    title: 'Five Ridges Home',
    caption: 'Each one looks like the last one until you are standing on it.',
    tags: 'landscape mountains sunset 山',
    alt: 'Five mountain ridges fade into an orange sunset behind dark pines.',
    scene: mountains({
      sky: ['#d9534f', '#f59a5b', '#ffe0a3'],
      haze: '#fbb679',
      land: '#3a1436',
      sun: { x: 500, y: 420, radius: 105, color: '#fff4d1' },
      foreground: 'forest',
    }),
  }),
  illustration({
    title: 'What the Boat Did Not Know',
    caption: 'A calm crossing, the skipper wrote. Nothing to report.',
    tags: 'sea animals whale picturebook 海',
    alt: 'A huge star-speckled whale sleeps beneath a tiny red sailing boat.',
    scene: whale,
  }),
  illustration({
    title: 'Three Ferns, Plate IV',
    caption: 'The same plant in May, July and October.',
    tags: 'botanical forest vintage',
    usageScope: 'commercial_ok',
    alt: 'A botanical plate of three fern fronds: pale green, deep green and bronze.',
    scene: fernPlate('IV. Dryopteris filix-mas'),
  }),
  illustration({
    title: 'Daisy Crown',
    caption: 'It took all of lunch to make and lasted until about four.',
    tags: 'portrait character flowers summer',
    alt: 'A smiling woman with closed eyes, gold hoops and daisies in her dark curls.',
    scene: portrait({
      ground: '#f0a93b',
      skin: '#a86a48',
      hair: '#2a1a1f',
      clothes: '#1f6f6b',
      accent: '#fffaf0',
      cut: 'curls',
      wears: 'daisies',
    }),
  }),
  illustration({
    title: 'Fox Among Fireflies',
    caption: 'The last spread of a picture book that so far has no other spreads.',
    tags: 'animals forest night picturebook 動物',
    pointPrice: 80,
    usageScope: 'personal_only',
    alt: 'A fox sits with closed eyes in a birch wood lit by fireflies.',
    scene: fox,
  }),
  illustration({
    title: 'Kitchen Floor, 1962',
    caption: 'Five shapes, five colours, and a model choosing where they go.',
    tags: 'pattern geometric vintage 模様',
    madeWithAi: true,
    usageScope: 'commercial_ok',
    alt: 'A grid of arcs, rings and leaves in mustard, teal, rust and cream.',
    scene: tiles(4, ['#f3e7cf', '#e3a72f', '#1f6266', '#c9502e', '#22303c']),
  }),
  illustration({
    title: 'One More Chapter',
    caption: 'The only light for eleven miles, and it is someone reading.',
    tags: 'landscape mountains night stars',
    alt: 'An orange tent glows among pines under blue mountains and stars.',
    scene: mountains({
      sky: ['#070d2b', '#17346b', '#3f83a6'],
      haze: '#4c88ad',
      land: '#07122b',
      sun: { x: 210, y: 220, radius: 44, color: '#f4f6e6' },
      foreground: 'camp',
    }),
  }),
  illustration({
    title: 'Robin, Mostly Circle',
    caption: 'Drawn from life. He really was this shape.',
    tags: 'animals birds spring flowers',
    usageScope: 'personal_only',
    alt: 'A very round robin on a branch of white blossom.',
    scene: perchedBirds({
      sky: ['#9fd6c6', '#f6efd0'],
      breast: '#f2762e',
      wing: '#8a6242',
      season: 'spring',
    }),
  }),
  illustration({
    title: 'The Archivist',
    caption:
      'A character sketch. She knows where everything is and will tell you if you ask nicely.',
    tags: 'portrait character autumn',
    allowShare: false,
    alt: 'A red-haired woman in round glasses, a mustard beret and a scarf.',
    scene: portrait({
      ground: '#4f7a68',
      skin: '#fbdcc4',
      hair: '#b5482a',
      clothes: '#33303f',
      accent: '#e0a431',
      cut: 'long',
      wears: 'beret',
      eyes: '#4f9a6a',
    }),
  }),
  illustration({
    title: 'Light Winds, Good Visibility',
    caption: 'The forecast, illustrated.',
    tags: 'landscape sky mountains 空',
    alt: 'Four striped hot-air balloons drift over misty green hills.',
    scene: mountains({
      sky: ['#58b0cf', '#b5e0dd', '#fdf3d3'],
      haze: '#dcefd8',
      land: '#14524f',
      sun: { x: 690, y: 440, radius: 40, color: '#fffdf0' },
      foreground: 'balloons',
    }),
  }),
];
