import { formatRupeesExact, type PriceTier } from '@dhuri/domain';
import { InvalidArgumentError, type Command } from 'commander';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { products, type Product } from '../../db/schema/catalog';
import { createValidationError, requireFound } from '../../errors';
import { InvalidCell, parseBoolean, parsePricePaise, type CellParser } from '../../modules/catalog/import/parse-cells';
import { parseStock, parseTierQuantity } from '../../modules/catalog/import/parse-product-row';
import { lockListings } from '../../modules/catalog/listings/update-listings';
import { updateProduct } from '../../modules/catalog/save-products';
import { requireAnyOption, type ArgumentParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { findOneCompany, parseCompanyReference } from '../find-company';
import { formatFields } from '../format';
import { registerImportCommand } from './catalog-import';

interface UpdateInput {
  seller: string;
  sku: string;
  stock?: number;
  /** In paise. */
  price?: number;
  tiers?: PriceTier[];
  active?: boolean;
}

/** Accepts the same text as the column of an import does. */
function adaptCellParser<Value>(parseCell: CellParser<Value>): ArgumentParser<Value> {
  return (text) => {
    const value = parseCell(text);
    if (value instanceof InvalidCell) throw new InvalidArgumentError(`"${text}" ${value.cause}.`);
    return value;
  };
}

function parseTiers(text: string): PriceTier[] {
  if (text === 'none') return [];
  return text.split(';').map((entry) => {
    const [, quantity, price] = /^([^=]+)=([^=]+)$/.exec(entry) ?? [];
    if (!quantity || !price) throw new InvalidArgumentError('Expected "10=450; 50=420" or none.');
    return {
      minQty: adaptCellParser(parseTierQuantity)(quantity.trim()),
      unitPaise: adaptCellParser(parsePricePaise)(price),
    };
  });
}

function formatTiers(tiers: PriceTier[]): string {
  return tiers.map(({ minQty, unitPaise }) => `${formatRupeesExact(unitPaise)} from ${minQty}`).join(', ');
}

async function mergePriceTiers(
  tx: Transaction,
  sellerId: string,
  input: UpdateInput,
): Promise<PriceTier[] | undefined> {
  if (input.price === undefined && input.tiers === undefined) return undefined;

  await lockListings(tx);
  const [product] = await tx
    .select({ priceTiers: products.priceTiers })
    .from(products)
    .where(and(eq(products.sellerId, sellerId), eq(products.sku, input.sku)));
  const storedTiers = requireFound(product, `Product with SKU ${input.sku}`).priceTiers;

  const firstTier = input.price === undefined ? storedTiers.slice(0, 1) : [{ minQty: 1, unitPaise: input.price }];
  const tiers = [...firstTier, ...(input.tiers ?? storedTiers.slice(1))];
  const isOutOfOrder = tiers.some((tier, index) => {
    const nextTier = tiers[index + 1];
    return nextTier && (nextTier.minQty <= tier.minQty || nextTier.unitPaise > tier.unitPaise);
  });
  if (!isOutOfOrder) return tiers;

  const message = `quantities must rise and prices must not, but the result would be ${formatTiers(tiers)}`;
  throw createValidationError([{ path: '--tiers', message }]);
}

function pickAuditedFields({ stock, priceTiers, active }: Product): Partial<Product> {
  return { stock, priceTiers, active };
}

function registerUpdate(catalog: Command, runtime: CliRuntime): void {
  const command = catalog
    .command('update')
    .description("change one product's stock, price or availability")
    .argument('<sku>', "the seller's code for the product")
    .requiredOption('--seller <seller>', 'GSTIN or company id', parseCompanyReference)
    .option('--stock <count>', 'units available now', adaptCellParser(parseStock))
    .option('--price <rupees>', 'of one unit, before tax', adaptCellParser(parsePricePaise))
    .option('--tiers <tiers>', 'replaces the quantity discounts: "10=450; 50=420", or none', parseTiers)
    .option('--active <yes|no>', 'whether buyers see it', adaptCellParser(parseBoolean))
    .hook('preAction', requireAnyOption);

  setHandler<UpdateInput>(runtime, command, ({ input, commitChange }) =>
    commitChange(async (tx) => {
      const { sku, stock, active } = input;
      const { id: sellerId } = await findOneCompany(tx, input.seller, { kind: 'seller', verification: 'verified' });
      const priceTiers = await mergePriceTiers(tx, sellerId, input);
      const { before, after } = await updateProduct(tx, { sellerId, sku }, { stock, priceTiers, active });

      const text = formatFields({
        Product: `${after.sku}, ${after.name}`,
        Stock: after.stock,
        Price: formatTiers(after.priceTiers),
        Active: after.active ? 'yes' : 'no',
      });
      return {
        subjectId: after.id,
        details: { before: pickAuditedFields(before), after: pickAuditedFields(after) },
        data: after,
        text,
      };
    }),
  );
}

export function registerCatalogCommands(program: Command, runtime: CliRuntime): void {
  const catalog = program.command('catalog').description('import and update products');
  registerImportCommand(catalog, runtime);
  registerUpdate(catalog, runtime);
}
