import { outline } from '../svg';

export const INK = '#221d24';
export const WHITE = '#ffffff';
export const PEN = outline(INK, 3.4);
