import type { Choose } from './choose';
import type { DevServer } from './devServer';

export const createStandInBilling: (devServer: DevServer, choose: Choose) => null = () => null;
