import { type Palette, PALETTES } from '@intro-network/contracts/palette';
import { clamp, mapValues } from 'es-toolkit';
import type { TextStyle } from 'react-native';

import { fontOf } from './fonts';
import type { ReadingChoices } from './reading';

/** The largest text size that iOS offers. */
const MAX_SCALE = 3.57;

interface TypeSpec {
  size: number;
  leading: number;
  strong?: boolean;
  maxScale?: number;
  /** Its own letter spacing, whatever is chosen, so that its words stay whole. */
  tracking?: number;
}

const TYPE = {
  title: { size: 30, leading: 1.25, strong: true, maxScale: 2, tracking: -0.02 },
  heading: { size: 22, leading: 1.3, strong: true },
  signal: { size: 19, leading: 1.5 },
  body: { size: 18, leading: 1.5 },
  label: { size: 16, leading: 1.5 },
  time: { size: 14, leading: 1.5 },
  tab: { size: 14, leading: 1.3, maxScale: 2, tracking: 0 },
} satisfies Record<string, TypeSpec>;

export type Variant = keyof typeof TYPE;

/** Added leading, and letter spacing, as parts of the font size. */
const SPACING = {
  normal: { leading: 0, tracking: 0 },
  relaxed: { leading: 0.25, tracking: 0.03 },
  wide: { leading: 0.5, tracking: 0.12 },
};

/** About 70 characters of body text, with the screen's edges. */
const COLUMN_WIDTH = 640;

/** Below this many body-sized characters across, rows become stacks. */
const ROOMY_WIDTH = 250;

export interface SystemReading {
  scale: number;
  bold: boolean;
  dark: boolean;
  width: number;
}

export function buildTheme(choices: ReadingChoices, system: SystemReading) {
  const scale = clamp(system.scale * choices.size, 1, MAX_SCALE);
  const dark = choices.scheme === 'system' ? system.dark : choices.scheme === 'dark';
  const bolder = choices.bolder || system.bold;
  const weights = {
    plain: fontOf(choices.typeface, bolder ? 600 : 400),
    strong: fontOf(choices.typeface, bolder ? 700 : 600),
  };

  const type = mapValues(TYPE, (spec: TypeSpec) => {
    const fontSize = Math.round(spec.size * Math.min(scale, spec.maxScale ?? MAX_SCALE));
    const { leading, tracking } = SPACING[spec.tracking === undefined ? choices.spacing : 'normal'];
    return {
      ...(spec.strong ? weights.strong : weights.plain),
      fontSize,
      lineHeight: Math.ceil(fontSize * (spec.leading + leading)),
      letterSpacing: fontSize * (spec.tracking ?? tracking),
    } satisfies TextStyle;
  });

  const colours: Palette =
    PALETTES[`${dark ? 'dark' : 'light'}${choices.highContrast ? 'Contrast' : ''}` as const];
  const maxWidth = COLUMN_WIDTH * scale;
  const width = Math.min(system.width, maxWidth);
  return {
    colours,
    dark,
    scale,
    type,
    weights,
    maxWidth,
    width,
    stacked: width / scale < ROOMY_WIDTH,
  };
}

export type Theme = ReturnType<typeof buildTheme>;

/** The width of a bold letter, as a part of the font size, in a word of wide ones. */
const LETTER_WIDTH = 0.6;

/** A title's size and leading: smaller where a word would break, but never below the body's. */
export function fitTitle(title: string, room: number, { type }: Theme) {
  const longest = Math.max(...title.split(/[^!-~À-ž’]/).map(word => word.length));
  const fitting = Math.max(Math.floor(room / (longest * LETTER_WIDTH)), type.body.fontSize);
  const fontSize = Math.min(fitting, type.title.fontSize);
  return { fontSize, lineHeight: Math.ceil(fontSize * TYPE.title.leading) };
}
