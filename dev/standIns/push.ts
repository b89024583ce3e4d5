import type { Choose } from './choose';
import type { DevServer } from './devServer';

export const createStandInPush: (devServer: DevServer, choose: Choose) => null = () => null;
