import { Hono } from 'hono';
import type { StandInContext } from './standInContext';

export const storeRoutes: (context: StandInContext) => Hono = () => new Hono();
