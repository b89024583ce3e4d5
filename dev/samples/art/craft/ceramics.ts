import type { Dice } from '../../dice';
import { darken, fade, lighten } from '../color';
import { along, steps, trace, type Curve } from '../geometry';
import { camellia, leafyStem } from '../illustration/plants';
import type { Scene } from '../picture';
import {
  across,
  clipped,
  disc,
  downward,
  glow,
  line,
  outline,
  oval,
  place,
  rect,
  shape,
  type Svg,
} from '../svg';
import { footShadow, tableTop, type Setting } from './table';

interface Pot extends Setting {
  form: keyof typeof FORMS;
  glaze: string;
  /** A second glaze, which runs down from the rim. */
  overglaze: string;
  drink?: string;
}

interface Form {
  /** The silhouette, standing on the origin. */
  body: string;
  height: number;
  radius: number;
  mouth: number;
  behind?: (glaze: string) => Svg;
  above?: (dice: Dice, glaze: string) => Svg;
}

function handle(d: string, color: string, width: number): Svg {
  return [
    line(d, darken(color, 0.35), width),
    line(d, darken(color, 0.12), width * 0.6),
    line(d, '#ffffff30', width * 0.15),
  ];
}

function eucalyptus(dice: Dice): Svg {
  return [-190, 20, 170].map(lean => {
    const stem: Curve = [
      [lean / 12, -452],
      [lean / 8, -560],
      [lean / 2, -680],
      [lean, -860 + Math.abs(lean) / 2],
    ];
    return [
      line(trace(stem), '#6b5a48', 4),
      steps(7, t =>
        place(
          { ...along(stem, 0.22 + t * 0.78), scale: 1.1 - t * 0.55 },
          [-26, 26].map(x => oval(x, -6, 27, 21, dice.pick(['#7fa08f', '#5f8575', '#9ab8a5']))),
        ),
      ),
    ];
  });
}

const FORMS = {
  bowl: {
    body: 'M-250-290C-256-120-200-50-96-26V-6Q0 18 96-6V-26C200-50 256-120 250-290Z',
    height: 290,
    radius: 250,
    mouth: 250,
  },
  mug: {
    body: 'M-165-380C-176-250-190-120-160-30Q-150 10 0 12Q150 10 160-30C190-120 176-250 165-380Z',
    height: 380,
    radius: 180,
    mouth: 165,
    behind: glaze => handle('M160-300C330-340 330-100 160-90', glaze, 42),
    above: () =>
      [-50, 30].map(x =>
        line(
          `M${x}-430c-50-70 60-110 10-190s20-90 10-130`,
          downward('#ffffff00', '#ffffff50', '#ffffff00'),
          18,
        ),
      ),
  },
  bottle: {
    body: 'M-34-440C-16-330-40-310-110-260C-230-170-180-40-84-4Q0 14 84-4C180-40 230-170 110-260C40-310 16-330 34-440Z',
    height: 440,
    radius: 185,
    mouth: 34,
    above: dice => [
      leafyStem(
        [
          [0, -440],
          [0, -520],
          [-20, -600],
          [-90, -690],
        ],
        '#35603f',
        3,
        1.25,
      ),
      place({ x: -90, y: -690, scale: 1.05 }, camellia(dice, '#d62f3f')),
    ],
  },
  jar: {
    body: 'M-92-460L-96-430C-300-370-290-90-100-8Q0 16 100-8C290-90 300-370 96-430L92-460Z',
    height: 460,
    radius: 248,
    mouth: 92,
    above: eucalyptus,
  },
  teapot: {
    body: 'M-104-320C-250-280-250-70-130-8Q0 20 130-8C250-70 250-280 104-320Z',
    height: 320,
    radius: 218,
    mouth: 104,
    behind: glaze => [
      handle('M-140-290C-200-640 200-640 140-290', '#c99a5b', 22),
      shape(
        'M-190-80C-300-110-280-230-346-290l44-10C-250-260-256-210-190-210Z',
        downward(lighten(glaze, 0.15), darken(glaze, 0.35)),
      ),
    ],
    above: (_, glaze) => {
      const lit = across(glaze, lighten(glaze, 0.3), darken(glaze, 0.4));
      return [shape('M-100-320Q0-400 100-320Q0-284-100-320Z', lit), disc(0, -372, 21, lit)];
    },
  },
} satisfies Record<string, Form>;

export function pot({ form, glaze, overglaze, drink, ...setting }: Pot): Scene {
  const { body, height, radius, mouth, behind, above }: Form = FORMS[form];
  const roundness = across(
    '#00000040',
    '#ffffff28',
    '#ffffff08',
    '#00000020',
    '#00000060',
    '#00000070',
  );
  const opening = oval(
    0,
    -height,
    mouth,
    mouth * 0.24,
    across(darken(overglaze, 0.55), overglaze),
    outline(lighten(overglaze, 0.25), 7),
  );
  const foot = { x: form === 'mug' ? 360 : 410, y: form === 'bowl' ? 900 : 970 };
  return dice => [
    tableTop(dice, setting),
    footShadow(foot.x, foot.y, radius),
    place(
      foot,
      behind?.(glaze),
      clipped(
        shape(body, glaze),
        shape(body, downward(lighten(glaze, 0.12), glaze, darken(glaze, 0.2))),
        steps(110, () =>
          rect(
            dice.between(-radius, radius),
            -height,
            dice.between(2, 7),
            height * dice.between(0.5, 0.9),
            downward(overglaze, fade(overglaze, 0.6), fade(overglaze, 0)),
          ),
        ),
        steps(17, t =>
          rect(
            (t * 2 - 1) * radius - 18,
            -height - 20,
            36,
            height * (dice.between(0.36, 0.48) + Math.sin(t * Math.PI) * 0.1),
            overglaze,
            { rx: 18 },
          ),
        ),
        line(`M${-radius} -40Q0 24 ${radius} -40`, '#c2a07a', 44),
        steps(380, () =>
          disc(
            dice.between(-radius, radius),
            dice.between(-height, 0),
            dice.between(0.5, 1.9),
            '#3a241470',
          ),
        ),
        shape(body, roundness),
        glow(-radius * 0.5, -height * 0.46, 30, height * 0.2, '#ffffff', 0.65),
      ),
      opening,
      drink &&
        clipped(
          opening,
          oval(
            0,
            -height + mouth * 0.13,
            mouth * 0.9,
            mouth * 0.19,
            across(darken(drink, 0.25), drink, lighten(drink, 0.15)),
          ),
        ),
      above?.(dice, overglaze),
    ),
  ];
}
