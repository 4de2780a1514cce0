import { parseRupees, parseWholeNumber, MAX_TOTAL_PAISE } from '@dhuri/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { z } from 'zod';

export type ArgumentParser<Value> = (text: string) => Value;

const DEFAULT_ROW_LIMIT = 50;
const MAX_ROW_LIMIT = 1000;

/** Validates an argument with the schema that the API uses for the same field. */
export function createSchemaParser<Value>(schema: z.ZodType<Value>): ArgumentParser<Value> {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`(${result.error.issues[0]?.message})`);
    return result.data;
  };
}

export function createIntegerParser(min: number, max: number): ArgumentParser<number> {
  return (text) => {
    const value = parseWholeNumber(text);
    if (value === null || value < min || value > max)
      throw new InvalidArgumentError(`Expected a whole number from ${min} to ${max}.`);
    return value;
  };
}

export function parseAmountPaise(text: string): number {
  const paise = parseRupees(text);
  if (paise === null || paise > MAX_TOTAL_PAISE)
    throw new InvalidArgumentError('Expected an amount in rupees of at most 100 crore, such as 1,250.50.');
  return paise;
}

/** Returns the number in a reference such as DH-10001. The prefix may be left out. */
export function createReferenceParser(formatReference: (number: number) => string): ArgumentParser<number> {
  return (text) => {
    const number = Number(/\d{1,15}$/.exec(text.trim())?.[0]);
    if (![String(number), formatReference(number)].includes(text.trim().toUpperCase()) || Number.isNaN(number))
      throw new InvalidArgumentError(`Expected a reference such as ${formatReference(10_001)}.`);
    return number;
  };
}

export function createLimitOption(): Option {
  return new Option('--limit <count>', 'the most rows to list')
    .argParser(createIntegerParser(1, MAX_ROW_LIMIT))
    .default(DEFAULT_ROW_LIMIT);
}

/** A `preAction` hook for a command whose options are the fields to change. */
export function requireAnyOption(command: Command): void {
  const fieldOptions = command.options.filter((option) => !option.mandatory);
  if (fieldOptions.some((option) => command.getOptionValue(option.attributeName()) !== undefined)) return;
  command.error(`error: pass at least one of ${fieldOptions.map((option) => option.long).join(', ')}`);
}
