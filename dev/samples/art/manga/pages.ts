import type { Region } from '@meguri/domain/imagePlan';
import { cycle } from '../../dice';
import { darken, lighten } from '../color';
import { steps } from '../geometry';
import { isJapanese, letter } from '../lettering';
import type { Picture, Scene } from '../picture';
import { sparkle, specks } from '../scenery';
import { backdrop, disc, downward, HEIGHT, outline, place, rect, WIDTH, type Svg } from '../svg';
import { balloon } from './balloon';
import { drawActor, type Actor } from './cast';
import { INK, WHITE } from './ink';
import { drawPanel, type Panel } from './panel';
import { SETTINGS } from './settings';

export type FourPanels = [Panel, Panel, Panel, Panel];

/** In reading order, for a page that is read from the left. */
const STORY_FRAMES: Region[] = [
  { x: 36, y: 40, width: 728, height: 340 },
  { x: 36, y: 402, width: 357, height: 396 },
  { x: 407, y: 402, width: 357, height: 396 },
  { x: 36, y: 820, width: 728, height: 340 },
];
const GAG_FRAMES: Region[] = steps(4, (_, row) => ({
  x: 36,
  y: 124 + row * 264,
  width: 728,
  height: 250,
}));
const STRIP = { top: 450, beatHeight: 760 };

/** The alt text of a page: what happens on it, then all that is said. */
function transcribe(summary: string, actors: Actor[]): string {
  const lines = actors.flatMap(({ says }) => (says ? [says] : []));
  return isJapanese(summary)
    ? summary + lines.map(line => `「${line.replaceAll(/[/「」]/g, '')}」`).join('')
    : [summary, ...lines.map(line => `“${line.replaceAll('/', ' ')}”`)].join(' ');
}

function headline(text: string, color: string): Svg {
  const size = Math.min(104, (isJapanese(text) ? 690 : 1_200) / text.length);
  return [
    letter(400, 300, size, text, outline(WHITE, size / 5)),
    letter(400, 300, size, text, { fill: darken(color, 0.45) }),
  ];
}

function page(
  frames: Region[],
  color: string,
  summary: string,
  panels: FourPanels,
  paper: Svg,
): Picture {
  const isRightToLeft = isJapanese(summary);
  return {
    alt: transcribe(
      summary,
      panels.flatMap(({ actors }) => actors),
    ),
    scene: dice => [
      paper,
      panels.map((panel, index) => {
        const frame = cycle(frames, index);
        const x = isRightToLeft ? WIDTH - frame.x - frame.width : frame.x;
        return drawPanel(dice, panel, { ...frame, x }, { color, isRightToLeft });
      }),
    ],
  };
}

export function storyPage(color: string, summary: string, panels: FourPanels): Picture {
  return page(STORY_FRAMES, color, summary, panels, backdrop('#fffdf8'));
}

/** Four equal panels under a title. */
export function gagPage(
  title: string,
  color: string,
  summary: string,
  panels: FourPanels,
): Picture {
  return page(GAG_FRAMES, color, summary, panels, [
    backdrop(lighten(color, 0.35)),
    letter(400, 84, 56, title, { fill: INK }),
  ]);
}

interface Cover {
  title: string;
  subtitle: string;
  color: string;
  alt: string;
  art: Panel;
}

export function coverPage({
  title,
  subtitle,
  color,
  alt,
  art: { setting, actors },
}: Cover): Picture {
  const zoom = 2.4;
  return {
    alt,
    scene: dice => [
      place(
        { x: 0, y: 0, scale: zoom },
        SETTINGS[setting]({ width: WIDTH / zoom, height: HEIGHT / zoom, dice, color }),
      ),
      actors.map((actor, index) =>
        place(
          {
            x: ((index + 0.5) * 720) / actors.length + 40,
            y: 1_120,
            scale: actors.length === 1 ? 3 : 2.2,
          },
          drawActor(actor, color),
        ),
      ),
      headline(title, color),
      rect(130, 346, 540, 68, darken(color, 0.45), { rx: 34 }),
      letter(400, 393, 36, subtitle, { fill: WHITE }),
    ],
  };
}

interface Strip {
  title: string;
  color: string;
  summary: string;
  /** The background, from top to bottom. */
  depths: string[];
  beats: Actor[];
}

/** One unbroken picture to scroll down. */
export function longStrip({ title, color, summary, depths, beats }: Strip): Picture {
  const height = STRIP.top + beats.length * STRIP.beatHeight;
  return {
    alt: transcribe(summary, beats),
    view: { x: 0, y: 0, width: WIDTH, height },
    scene: dice => [
      rect(0, 0, WIDTH, height, downward(...depths)),
      specks(dice, { count: 700, radius: 5, bottom: height }),
      steps(60, t =>
        sparkle(dice.between(0, WIDTH), t * height, dice.between(0.4, 1.3), '#fff3c2'),
      ),
      headline(title, color),
      beats.map((actor, index) => {
        const side = index % 2 === Number(isJapanese(title)) ? 1 : -1;
        return place(
          { x: 400, y: STRIP.top + index * STRIP.beatHeight, scale: 1.55 },
          disc(side * 95, 270, 150, '#ffffff30'),
          place(
            {
              x: side * 95,
              y: 410,
              scale: 1.3,
              turn: dice.between(-7, 7),
              flip: side > 0 && actor.holds === 'umbrella',
            },
            drawActor(actor, color),
          ),
          actor.says && balloon(actor.says, [side * -135, 90], [side * 95, 240]),
        );
      }),
    ],
  };
}

export function headshot(actor: Actor, color: string): Scene {
  return () => [
    backdrop(lighten(color, 0.5)),
    place({ x: 400, y: 1_170, scale: 4 }, drawActor(actor, color)),
  ];
}
