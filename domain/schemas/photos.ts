import { z } from 'zod';

export const photo = z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.output<typeof photo>;
