import { z } from 'zod';

import { parsePositiveNumber } from '@/domain/numbers';
import {
  MAX_TRIANGLE_COUNT,
  PLOT_SHAPES,
  type PlotSolution,
  solvePlot,
  type TapePlot,
} from '@/domain/plotArea';
import { LENGTH_UNITS } from '@/domain/units';

import { type CalculatorInputs, useCalculatorInputs } from '../../hooks/useCalculatorInputs';

const inputSchema = z.object({
  shape: z.enum(PLOT_SHAPES),
  lengthUnit: z.enum(LENGTH_UNITS),
  baseChoices: z.array(z.enum(['start', 'end'])).max(MAX_TRIANGLE_COUNT - 1),
  /** By segment name and shared by all shapes, so that a change of shape keeps the sides. */
  lengthTexts: z.record(z.string(), z.string()),
});

export type PlotInputs = z.infer<typeof inputSchema>;

export const EMPTY_PLOT_LENGTHS: Pick<PlotInputs, 'baseChoices' | 'lengthTexts'> = {
  baseChoices: ['start'],
  lengthTexts: {},
};

const DEFAULT_INPUTS: PlotInputs = {
  ...EMPTY_PLOT_LENGTHS,
  shape: 'rectangle',
  lengthUnit: 'metre',
};

export function usePlotArea(): CalculatorInputs<PlotInputs> & {
  plot: TapePlot;
  solution: PlotSolution;
} {
  const calculatorInputs = useCalculatorInputs('plotArea', inputSchema, DEFAULT_INPUTS);
  const { shape, baseChoices, lengthTexts } = calculatorInputs.inputs;
  const lengths = Object.fromEntries(
    Object.entries(lengthTexts).map(([segment, text]) => [
      segment,
      parsePositiveNumber(text) ?? undefined,
    ]),
  );
  const plot = { shape, baseChoices, lengths };
  return { ...calculatorInputs, plot, solution: solvePlot(plot) };
}
