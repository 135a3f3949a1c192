import * as z from 'zod';

/**
 * A backup is gzipped JSON lines: this header, then batches of rows with each table after those it
 * refers to, then the trailer. `migrations` is how many had been applied, which fixes the tables' shape.
 */
export const header = z.object({
  format: z.literal('intro-network-backup'),
  migrations: z.int().min(1),
});
export const batch = z.object({
  table: z.string(),
  rows: z.array(z.record(z.string(), z.unknown())),
});
export const trailer = z.object({
  totalRows: z.int(),
  /** Where each counter stood, which can be past the highest row left. */
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
