import { z } from 'zod';
import { LIMITS } from '../limits';

export const TORQUE_UNITS = ['Nm', 'cNm', 'lbfFt', 'lbfIn', 'kgfM', 'kgfCm'] as const;

// Each object is stored in one field, so that a merge never combines halves of two concurrent edits.

export const torqueSchema = z.object({
  value: z.number().positive().max(LIMITS.torqueValue),
  unit: z.enum(TORQUE_UNITS),
});

/** Fractions of the width and height of the photo's file, from its top left corner. */
export const pointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

/** Degrees clockwise. */
export const rotationSchema = z.literal([0, 90, 180, 270]);

export type Torque = z.infer<typeof torqueSchema>;
export type TorqueUnit = Torque['unit'];
export type Point = z.infer<typeof pointSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
