import { steps } from '../geometry';
import type { Scene } from '../picture';
import { disc, place, rect, shape, WIDTH, type Svg } from '../svg';

const MOTIFS: ((ink: string, ground: string) => Svg)[] = [
  ink => shape('M-50-50A100 100 0 0 1 50 50H-50Z', ink),
  ink => shape('M-50 0A50 50 0 0 1 50 0ZM-50 50A50 50 0 0 1 50 50Z', ink),
  ink => shape('M-50 50A100 100 0 0 1 50-50A100 100 0 0 1-50 50Z', ink),
  (ink, ground) => [disc(0, 0, 42, ink), disc(0, 0, 18, ground)],
  (ink, ground) =>
    [100, 80, 60, 40, 20].map((radius, index) =>
      shape(
        `M-50 50v${-radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}Z`,
        index % 2 ? ground : ink,
      ),
    ),
];

export function tiles(columns: number, colors: string[]): Scene {
  const side = WIDTH / columns;
  return dice =>
    steps(columns * Math.ceil(columns * 1.5), (_, index) => {
      const ground = dice.pick(colors);
      const ink = dice.pick(colors.filter(color => color !== ground));
      const x = ((index % columns) + 0.5) * side;
      const y = (Math.floor(index / columns) + 0.5) * side;
      return place(
        { x, y, scale: side / 100, turn: dice.pick([0, 90, 180, 270]) },
        rect(-50, -50, 100, 100, ground),
        dice.pick(MOTIFS)(ink, ground),
      );
    });
}
