import { z } from 'zod';

import { LANGUAGES } from '@config/languages';
import {
  MAX_CELL_SIZE,
  MAX_WALL_THICKNESS,
  MIN_CELL_SIZE,
  MIN_WALL_THICKNESS,
} from '@config/limits';
import { PAPER_NAMES } from '@config/paper';
import type { Entitlement, ExportLedger } from '@domain/export/records';
import type { Point } from '@domain/geometry/types';
import { THEME_PREFERENCES, type Preferences } from '@domain/preferences/types';
import { findNameError } from '@domain/project/projectName';
import type { Project } from '@domain/project/types';

/** The version of every schema in this file. See docs/storage.md before changing one. */
export const SCHEMA_VERSION = 1;

function isPoint(value: Partial<Point> | null): boolean {
  return Number.isFinite(value?.x) && Number.isFinite(value?.y);
}

// Points are nearly all of a record, and an object schema for each one doubles the launch time.
const pointsSchema = z.custom<Point[]>(
  value => Array.isArray(value) && value.length > 0 && value.every(isPoint)
);
const cellSchema = z.object({ col: z.int().nonnegative(), row: z.int().nonnegative() });
// Colours are written into SVG markup without escaping.
const colorSchema = z.string().regex(/^#[0-9a-f]{3,8}$/i);
const fileNameSchema = z.string().regex(/^[^/]*$/);

export const projectSchema: z.ZodType<Project> = z.object({
  id: z.string().min(1),
  name: z.string().refine(name => findNameError(name) === null),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  sourceType: z.enum(['draw', 'photo']),
  photoUri: fileNameSchema.min(1).nullable(),
  strokes: z.array(
    z.object({
      points: pointsSchema,
      width: z.number().positive(),
      erase: z.boolean(),
      isBrush: z.boolean(),
    })
  ),
  areaMode: z.enum(['whole', 'rect', 'lasso']),
  areaRect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }).nullable(),
  lassoPoints: pointsSchema.nullable(),
  shouldConnectComponents: z.boolean(),
  settings: z.object({
    algorithm: z.enum(['dfs', 'wilson']),
    cellSize: z.number().min(MIN_CELL_SIZE).max(MAX_CELL_SIZE),
    difficulty: z.enum(['easy', 'medium', 'hard']),
    wallColor: colorSchema,
    wallThickness: z.number().min(MIN_WALL_THICKNESS).max(MAX_WALL_THICKNESS),
    background: z.enum(['white', 'color', 'photo']),
    backgroundColor: colorSchema,
    start: cellSchema.nullable(),
    goal: cellSchema.nullable(),
  }),
  seed: z.int32(),
  thumbnailUri: fileNameSchema,
});

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  defaultPaper: z.enum(PAPER_NAMES),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(THEME_PREFERENCES),
  hapticsEnabled: z.boolean(),
});

export const exportLedgerSchema: z.ZodType<ExportLedger> = z.object({
  day: z.iso.date(),
  exportsToday: z.int().nonnegative(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  adsRemoved: z.boolean(),
  transactionId: z.string().nullable(),
  verifiedAt: z.iso.datetime({ offset: true }).nullable(),
});
