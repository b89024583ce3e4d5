import type { Dice } from '../../dice';
import { fade } from '../color';
import { along, polar, steps, through, trace, type Curve } from '../geometry';
import type { Scene } from '../picture';
import {
  backdrop,
  blurred,
  disc,
  downward,
  glow,
  HEIGHT,
  line,
  outline,
  outward,
  oval,
  place,
  rect,
  shape,
  WIDTH,
  type Svg,
} from '../svg';

interface Bokeh {
  ground: string[];
  lights: string[];
  /** What is in focus. */
  subject: keyof typeof SUBJECTS;
}

function raindrops(dice: Dice): Svg {
  const water = downward('#00000090', '#ffffff10', '#ffffffb0');
  return steps(300, () => {
    const [x, y, size] = [
      dice.between(0, WIDTH),
      dice.between(0, HEIGHT),
      2 + dice.between(0, 1) ** 4 * 13,
    ];
    return [
      oval(x, y, size, size * dice.between(1, 1.4), water),
      disc(x - size * 0.3, y - size * 0.5, size * 0.16, '#ffffffd0'),
    ];
  });
}

function bulbs(dice: Dice): Svg {
  const cable: Curve = [
    [-20, 250],
    [200, 560],
    [560, 560],
    [820, 400],
  ];
  return [
    line(trace(cable), '#120b08', 6),
    steps(4, t =>
      place(
        { ...along(cable, 0.14 + t * 0.72), turn: dice.between(-7, 7), scale: 0.9 + t * 0.5 },
        glow(0, 100, 170, 170, '#ffb347', 0.7),
        shape(
          'M-15 44C-16 66-44 76-44 110a44 44 0 0 0 88 0C44 76 16 66 15 44Z',
          outward(['#fff3c9', '#ffc866c0', '#e8862e90']),
          outline('#ffe2a880', 1.5),
        ),
        line('M-5 50L-13 112l7-9l6 10l6-10l7 9L5 50', '#ffffff', 2.5),
        rect(-17, 0, 34, 48, '#1a110c', { rx: 6 }),
      ),
    ),
  ];
}

function pampas(dice: Dice): Svg {
  return steps(8, t => {
    const [x, y] = [20 + t * 620, dice.between(240, 720)];
    const stem: Curve = [
      [x - 60, 1_220],
      [x - 50, y + 300],
      [x - 20, y + 60],
      [x + 110, y],
    ];
    return [
      line(trace(stem), '#4a2a14', 3.5),
      line(`M${x - 60} 1220q20-300 ${dice.between(-160, 220)}-340`, '#4a2a14', 4),
      steps(110, share => {
        const root = along(stem, 0.55 + share * 0.45);
        const reach = dice.between(50, 130);
        const strand = `M${root.x} ${root.y}q${reach * 0.4} ${dice.between(-70, -25)} ${reach} ${dice.between(-50, 25)}`;
        return line(strand, dice.pick(['#fff6dfc0', '#ffe2a8b0', '#a8672f90']), 1.6);
      }),
    ];
  });
}

function dandelion(dice: Dice): Svg {
  const tuft = line(
    steps(13, t => through([[0, 0], polar(30, t * 200 - 100)])).join(''),
    '#ffffffb0',
    0.9,
  );
  return [
    line('M330 640Q350 900 290 1220', '#9ab35a', 11),
    place(
      { x: 330, y: 640 },
      glow(0, 0, 290, 290, '#ffffff', 0.35),
      steps(190, (t, index) => {
        const turn = index * 137.5;
        const [x, y] = polar(190 * Math.sin((0.12 + t * 0.88) * (Math.PI / 2)), turn);
        return [line(`M0 0L${x} ${y}`, '#ffffff50', 0.9), place({ x, y, turn }, tuft)];
      }),
      disc(0, 0, 30, outward(['#b59a62', '#6b5230', '#6b523000'])),
    ),
    steps(5, t =>
      place(
        {
          x: 520 + t * 200 + dice.between(-50, 50),
          y: 400 - t * 290,
          turn: dice.between(15, 55),
          scale: 1.2,
        },
        tuft,
        line('M0 0V54', '#ffffffb0', 1),
        oval(0, 60, 2, 8, '#8a6a3a'),
      ),
    ),
  ];
}

const SUBJECTS = { raindrops, bulbs, pampas, dandelion };

export function bokeh({ ground, lights, subject }: Bokeh): Scene {
  return dice => [
    backdrop(downward(...ground)),
    steps(9, () =>
      glow(dice.between(0, WIDTH), dice.between(200, 1_000), 320, 320, dice.pick(lights), 0.3),
    ),
    blurred(
      3.5,
      steps(64, () => {
        const [color, strength] = [dice.pick(lights), dice.between(0.3, 0.8) ** 2];
        const y = 620 + dice.between(-340, 340) + dice.between(-300, 300);
        return disc(
          dice.between(0, WIDTH),
          y,
          dice.between(24, 66),
          fade(color, strength),
          outline(fade(color, strength / 2), 3),
        );
      }),
    ),
    SUBJECTS[subject](dice),
  ];
}
