import { bear, cat, robot } from '../art/manga/cast';
import { coverPage, longStrip, storyPage } from '../art/manga/pages';
import { narrated, panel } from '../art/manga/panel';
import { gagManga, manga } from '../sampleWork';

const [ORANGE, YELLOW, INDIGO] = ['#f08a4b', '#f2c230', '#6f86e0'];

export const ENGLISH_COMICS = [
  manga(
    {
      title: 'Bolt & Bear 1: The Seed',
      caption: 'In which Bolt files a fault report against a sunflower.',
      tags: 'comic robots friendship flowers',
      direction: 'ltr',
    },
    coverPage({
      title: 'Bolt & Bear',
      subtitle: '1. The Seed',
      color: ORANGE,
      alt: 'Cover. A small robot holds a seedling in a garden.',
      art: panel('garden', robot('calm', '', 'sprout')),
    }),
    storyPage(ORANGE, 'Bear gives Bolt a pot of earth.', [
      panel(
        'garden',
        bear('happy', 'I got you/a flower!'),
        robot('puzzled', 'This is dirt.', 'pot'),
      ),
      panel('tone', bear('calm', 'It’s in there./You have to wait.')),
      panel('tone', robot('calm', 'Where is the/progress bar?', 'pot')),
      panel('garden', bear('smug', 'There/isn’t one.'), robot('shocked', 'Barbaric.', 'pot')),
    ]),
    storyPage(ORANGE, 'Bolt keeps watch until it blooms.', [
      panel('night', robot('sad', 'Day nine./Still zero/per cent.', 'pot')),
      panel('rain', robot('calm', 'Take your time./I also start slowly.', 'pot')),
      panel('burst', robot('shocked', 'BEAR!/ONE PER CENT!', 'sprout')),
      panel(
        'joy',
        bear('happy', 'Worth/the wait?'),
        robot('moved', 'It was the/progress bar.', 'flower'),
      ),
    ]),
  ),
  gagManga({
    title: 'Cookies',
    caption: 'He has been asked so many times.',
    tags: 'comic robots humour',
    usageScope: 'non_commercial_credit',
    color: '#5fc4d9',
    summary: 'Four panels. Bear offers Bolt a box of cookies.',
    panels: [
      panel('room', bear('happy', 'I baked you/cookies!', 'parcel'), robot('calm')),
      panel('gloom', robot('puzzled', 'Are they strictly/necessary?')),
      panel('tone', bear('smug', 'They will improve/your experience.', 'parcel')),
      panel('joy', robot('happy', 'Accept all.', 'parcel'), bear('shocked', 'ALL?')),
    ],
  }),
  manga(
    {
      title: 'All the Way Down',
      caption: 'A long scroll to the bottom of the sea.',
      tags: 'comic longstrip sea robots',
      direction: 'strip',
      related: ['What the Boat Did Not Know'],
    },
    longStrip({
      title: 'All the Way Down',
      color: '#f0705f',
      summary: 'Bolt dives through darkening water for Bear’s spoon.',
      depths: ['#8fe0dc', '#2fa3bd', '#17588f', '#0a1738', '#17588f', '#bdeee4'],
      beats: [
        bear('shocked', 'My spoon!/It fell in/the sea!'),
        robot('calm', 'Ten metres./No spoon.'),
        robot('puzzled', '900 metres./A rude squid.'),
        robot('sad', 'Very dark./I miss Bear.'),
        robot('happy', 'SPOON!', 'spoon'),
        bear('moved', 'Three days!/I have other/spoons!'),
        robot('calm', 'I have no/other Bear.', 'spoon'),
      ],
    }),
  ),
  manga(
    {
      title: 'Bolt & Bear 2: Forecast',
      caption: 'Bolt is ninety per cent sure.',
      tags: 'comic robots friendship rain',
      direction: 'ltr',
      follows: 'Bolt & Bear 1: The Seed',
      related: ['Triolet with Umbrella'],
    },
    coverPage({
      title: 'Bolt & Bear',
      subtitle: '2. Forecast',
      color: YELLOW,
      alt: 'Cover. A bear holds a yellow umbrella beside a robot in the rain.',
      art: panel('rain', bear('calm', '', 'umbrella'), robot('puzzled')),
    }),
    storyPage(YELLOW, 'Bolt predicts a dry day and is wrong.', [
      panel(
        'street',
        bear('calm', 'Will it/rain today?'),
        robot('smug', 'No. I have/eleven/sensors.'),
      ),
      panel('tone', bear('puzzled', 'My knee/says it will.')),
      panel('joy', robot('smug', 'Your knee is not/peer reviewed.')),
      narrated('Four minutes/later.', 'rain', robot('shocked')),
    ]),
    storyPage(YELLOW, 'Bear arrives with an umbrella.', [
      panel('rain', robot('sad', 'I was wrong./I will now rust/with dignity.')),
      panel('rain', bear('happy', 'Room for two!')),
      panel('tone', robot('moved', 'You are not going/to say it?')),
      panel(
        'rain',
        bear('smug', 'I’m not./The knee/might.', 'umbrella'),
        robot('happy', 'I will cite/the knee.'),
      ),
    ]),
  ),
  gagManga({
    title: 'Not a Robot',
    caption: 'Everyone needs a friend for something.',
    tags: 'comic robots humour cats',
    color: '#b59ae6',
    summary: 'Four panels. Bolt needs help with a form.',
    panels: [
      panel('room', robot('sad', 'The library form/says: tick if you/are not a robot.', 'letter')),
      panel('tone', cat('smug', 'Give it here./I’ll tick it.'), robot('moved', 'A true/friend.')),
      panel('gloom', cat('puzzled', 'Next: confirm/you are human.', 'letter')),
      panel('room', cat('calm', 'Bear wears/a scarf.'), robot('happy', 'Close/enough.')),
    ],
  }),
  manga(
    {
      title: 'Bolt & Bear 3: Sleep Mode',
      caption: 'Winter is coming, and one of them hibernates.',
      tags: 'comic robots friendship winter',
      direction: 'ltr',
      pointPrice: 60,
      follows: 'Bolt & Bear 2: Forecast',
    },
    coverPage({
      title: 'Bolt & Bear',
      subtitle: '3. Sleep Mode',
      color: INDIGO,
      alt: 'Cover. A robot reads to a sleeping bear under the moon.',
      art: panel('night', robot('calm', '', 'book'), bear('asleep')),
    }),
    storyPage(INDIGO, 'Bear goes to sleep for the winter.', [
      panel(
        'snow',
        bear('calm', 'I’m off to/bed. See you/in March.', 'cup'),
        robot('shocked', 'That is nine/million/seconds.'),
      ),
      panel('room', bear('calm', 'Just switch off/till I’m up.')),
      panel('tone', robot('puzzled', 'Yes. That would/be logical.')),
      narrated('December.', 'room', bear('asleep'), robot('calm', 'Chapter one.', 'book')),
    ]),
    storyPage(INDIGO, 'Bolt reads aloud until spring.', [
      narrated(
        'February.',
        'night',
        bear('asleep'),
        robot('sad', 'Battery low./Chapter 412.', 'book'),
      ),
      panel('garden', bear('happy', 'Spring! I had the/best dreams!')),
      panel('room', robot('asleep', '', 'book')),
      panel('joy', bear('moved', 'Chapter one.', 'book'), robot('asleep')),
    ]),
  ),
];
