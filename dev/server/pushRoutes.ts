import { Hono } from 'hono';
import type { StandInContext } from './standInContext';

export const pushRoutes: (context: StandInContext) => Hono = () => new Hono();
