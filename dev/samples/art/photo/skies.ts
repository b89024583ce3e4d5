import type { Dice } from '../../dice';
import { along, polar, steps, trace, type Curve } from '../geometry';
import type { Scene } from '../picture';
import { crescent } from '../scenery';
import {
  across,
  backdrop,
  disc,
  downward,
  line,
  mirrored,
  outline,
  place,
  rect,
  rosette,
  shape,
  WIDTH,
  type Svg,
} from '../svg';
import { vapour } from '../texture';

interface Sky {
  colors: string[];
  cloud: string;
  /** Higher for smaller clouds. */
  frequency: readonly [number, number];
  silhouette: keyof typeof SILHOUETTES;
}

const DARK = '#15121f';

function wires(dice: Dice): Svg {
  const wire = (y: number, sag: number): Curve => [
    [-20, y + sag],
    [200, y + sag + 60],
    [420, y + 90],
    [600, y],
  ];
  const bird = shape(
    'M-3 0C-16-8-12-24-6-28C-8-40 8-42 9-33l7 2l-7 3C14-16 10-4 3 0L-6 18h-5Z',
    DARK,
  );
  return [
    shape('M590 470h18l10 730h-38Z', DARK),
    [520, 590].map(y => [
      rect(510, y, 180, 9, DARK),
      [518, 556, 640, 676].map(x => rect(x, y - 18, 8, 20, DARK, { rx: 3 })),
    ]),
    rect(612, 680, 56, 92, DARK, { rx: 10 }),
    line('M640 680q30-50 4-84M600 790h70M560 596q-10 90 36 120', DARK, 3),
    [505, 575, 600, 800, 840].map(y =>
      line(`${trace(wire(y, 90))}q110 20 220-50`, DARK, y > 700 ? 4 : 2),
    ),
    [0.2, 0.27, 0.5, 0.68].map(t =>
      place({ ...along(wire(505, 90), t), turn: 0, flip: dice.chance(0.5) }, bird),
    ),
    shape('M0 1110l90-50l110 50v30h50v-70h130v50l100-44l130 54l90-40l100 36V1200H0Z', DARK),
  ];
}

function wheel(dice: Dice): Svg {
  return [
    crescent(150, 170, 0.45, '#fff6e0'),
    place(
      { x: 470, y: 760 },
      [330, 305, 190].map(radius => disc(0, 0, radius, 'none', outline(DARK, 4))),
      rosette(
        20,
        line('M0 0V-330L48-301L102-314M0-190L94-290', DARK, 2),
        [120, 190, 260].map(reach => disc(0, -reach, 3, '#ffe2a8')),
      ),
      steps(20, (_, index) => {
        const [x, y] = polar(330, index * 18);
        return [
          rect(x - 17, y, 34, 42, DARK, { rx: 13 }),
          rect(x - 11, y + 10, 22, 12, '#ffc98a', { rx: 3 }),
        ];
      }),
      mirrored(line('M0 0L150 440', DARK, 13)),
      disc(0, 0, 24, DARK),
    ),
    steps(18, t => rect(t * WIDTH - 20, dice.between(1_090, 1_170), 52, 120, DARK)),
  ];
}

function airliner(): Svg {
  return place(
    { x: 560, y: 330, turn: -52 },
    [-13, 8].map(y =>
      shape(
        `M-24 ${y}L-1000 ${y * 2 - 8}v24L-24 ${y + 4}Z`,
        across('#ffffff00', '#ffffffb0', '#ffffff'),
      ),
    ),
    place(
      { x: 0, y: 0, turn: 90 },
      mirrored(shape('M-1-46Q5-42 5-14L46 12v6L5 4L3 28L16 38v4L-1 38Z', '#ffffff')),
    ),
  );
}

const SILHOUETTES = { wires, wheel, airliner };

export function sky({ colors, cloud, frequency, silhouette }: Sky): Scene {
  return dice => [
    backdrop(downward(...colors)),
    vapour(dice, {
      color: cloud,
      frequency,
      octaves: 5,
      contrast: 4,
      threshold: 0.48,
      top: silhouette === 'airliner' ? 520 : -60,
      bottom: 1_350,
    }),
    SILHOUETTES[silhouette](dice),
  ];
}
