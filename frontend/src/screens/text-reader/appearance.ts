import { z } from 'zod';
import type { DeviceValue } from '../../shared/hooks/useDeviceValue';

export const SIZES = { min: 14, max: 30, step: 2 };
export const SPACINGS = ['tight', 'normal', 'wide'] as const;
export const FACES = ['serif', 'sans'] as const;
export const PAPERS = ['dark', 'light', 'sepia'] as const;

export const LEADINGS = { tight: 1.65, normal: 1.9, wide: 2.25 };

const appearanceSchema = z.object({
  size: z.number().min(SIZES.min).max(SIZES.max),
  spacing: z.enum(SPACINGS),
  face: z.enum(FACES),
  paper: z.enum(PAPERS),
});
export type Appearance = z.infer<typeof appearanceSchema>;

/** How this person likes every text to look. */
export const APPEARANCE: DeviceValue<Appearance> = {
  name: 'textAppearance',
  schema: appearanceSchema,
  initial: { size: 18, spacing: 'normal', face: 'serif', paper: 'dark' },
};
