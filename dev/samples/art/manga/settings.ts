import type { Size } from '@meguri/domain/imagePlan';
import type { Dice } from '../../dice';
import { darken, lighten, mix } from '../color';
import { polar, steps, through } from '../geometry';
import { rain, sparkle, specks } from '../scenery';
import {
  disc,
  downward,
  group,
  line,
  outline,
  oval,
  place,
  rect,
  rosette,
  shape,
  tiled,
  type Paint,
  type Svg,
} from '../svg';
import { INK, WHITE } from './ink';

interface Stage extends Size {
  dice: Dice;
  color: string;
}

const FINE_PEN = outline(INK, 1.8);

function wash({ width, height }: Stage, paint: Paint): Svg {
  return rect(0, 0, width, height, paint);
}

function screentone(color: string) {
  return tiled(8, 8, disc(2, 2, 1.4, color), disc(6, 6, 1.4, color));
}

function floor({ width, height }: Stage, paint: Paint): Svg {
  return [WHITE, paint].map(fill => rect(-5, height - 52, width + 10, 60, fill, FINE_PEN));
}

function darkness(stage: Stage): Svg {
  const night = mix('#1c2148', stage.color, 0.15);
  return [
    wash(stage, downward(night, lighten(night, 0.3))),
    specks(stage.dice, { count: 90, radius: 2.6, bottom: stage.height }),
  ];
}

/** What is behind the actors of a panel. */
export const SETTINGS = {
  tone: stage => [wash(stage, screentone(stage.color)), wash(stage, downward('#ffffff00', WHITE))],
  gloom: stage => [
    wash(stage, downward(darken(lighten(stage.color, 0.5), 0.4), WHITE)),
    steps(50, t => line(`M${t * stage.width} 0v${stage.dice.between(60, 190)}`, INK, 1.2)),
  ],
  burst: ({ width, height, dice }) =>
    place(
      { x: width / 2, y: height * 0.6 },
      steps(110, t =>
        shape(
          through([
            polar(dice.between(0.3, 0.45) * width, t * 360),
            polar(width * 1.2, t * 360),
            polar(width * 1.2, t * 360 + dice.between(0.4, 1.8)),
          ]),
          INK,
        ),
      ),
    ),
  joy: stage => [
    wash(stage, downward(lighten(stage.color, 0.45), lighten(stage.color, 0.9))),
    steps(30, t =>
      sparkle(
        t * stage.width,
        stage.dice.between(0, stage.height),
        stage.dice.between(0.4, 1.2),
        WHITE,
      ),
    ),
  ],
  room: stage => [
    wash(stage, tiled(36, 36, rect(0, 0, 18, 36, lighten(stage.color, 0.86)))),
    place(
      { x: stage.width / 2, y: 26 },
      rect(-60, 0, 120, 96, lighten(stage.color, 0.6), FINE_PEN),
      line('M0 0V96M-60 48H60M-70 98H70', INK, 2),
    ),
    floor(stage, screentone(stage.color)),
  ],
  street: stage => [
    wash(stage, downward(lighten(stage.color, 0.7), WHITE)),
    steps(7, (_, index) =>
      place(
        { x: index * 118 - 30, y: stage.height - stage.dice.between(170, 240) },
        group(
          FINE_PEN,
          rect(0, 0, 104, 240, WHITE),
          shape('M-8 0L52-48L112 0Z', screentone(stage.color)),
          [18, 62].map(x => rect(x, 24, 24, 32, lighten(stage.color, 0.7))),
        ),
      ),
    ),
    floor(stage, screentone('#b5b0b8')),
  ],
  garden: stage => [
    wash(stage, downward('#cdeaf5', WHITE)),
    steps(9, t =>
      disc(t * stage.width, stage.height - 50, stage.dice.between(50, 95), '#cfe8bd', FINE_PEN),
    ),
    floor(stage, screentone('#8fbf7a')),
    steps(12, t =>
      place(
        { x: t * stage.width, y: stage.height - stage.dice.between(60, 105) },
        rosette(5, disc(0, -6, 4.5, stage.color)),
        disc(0, 0, 3, WHITE),
      ),
    ),
  ],
  rain: stage => [
    wash(stage, downward('#9aa6b8', '#e6eaf0')),
    rain(stage.dice, INK, 340),
    floor(stage, screentone('#6f7b8f')),
  ],
  snow: stage => [
    wash(stage, downward('#9dbbd9', '#e6f0f8')),
    specks(stage.dice, { count: 90, radius: 7, bottom: stage.height }),
    floor(stage, WHITE),
  ],
  night: stage => [
    darkness(stage),
    disc(stage.width / 2, 52, 30, '#fff3c2'),
    floor(stage, screentone(INK)),
  ],
  pond: stage => [
    darkness(stage),
    floor(stage, screentone(INK)),
    place(
      { x: stage.width * 0.56, y: stage.height - 44 },
      oval(0, 0, 150, 38, '#27346b', outline(WHITE, 2)),
      oval(0, 0, 46, 20, '#fff3c2'),
      line('M-70-6h50M10 7h64M-44 14h30', '#27346b', 3),
    ),
  ],
} satisfies Record<string, (stage: Stage) => Svg>;
