import type { PriceTier } from '@dhuri/domain';
import { InvalidArgumentError, type Command } from 'commander';
import type { Product } from '../../db/schema/catalog';
import { InvalidCell, parseBoolean, parsePricePaise, type CellParser } from '../../modules/catalog/import/parse-cells';
import { parseStock, parseTierQuantity } from '../../modules/catalog/import/parse-product-row';
import { formatPriceTiers, mergePriceTiers } from '../../modules/catalog/price-tiers';
import { updateProduct } from '../../modules/catalog/save-products';
import { refreshSellerListings } from '../../modules/catalog/seller-listings';
import { listVerifiedSellers } from '../../modules/companies/find-companies';
import { requireAnyOption, type ArgumentParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { findOneCompany, parseCompanyReference } from '../find-company';
import { formatFields } from '../format';
import { showProgress } from '../progress';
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
      const priceTiers = await mergePriceTiers(
        tx,
        { sellerId, sku },
        { unitPaise: input.price, discountTiers: input.tiers },
      );
      const { before, after } = await updateProduct(tx, { sellerId, sku }, { stock, priceTiers, active });

      const text = formatFields({
        Product: `${after.sku}, ${after.name}`,
        Stock: after.stock,
        Price: formatPriceTiers(after.priceTiers),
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

function registerReindex(catalog: Command, runtime: CliRuntime): void {
  const command = catalog.command('reindex').description('rebuild the search listings of every verified seller');

  setHandler(runtime, command, async ({ context, commitChange }) => {
    const sellers = await listVerifiedSellers(context.db);
    const output = {
      data: { sellerCount: sellers.length },
      text: `Rebuilt the listings of ${sellers.length} sellers.`,
    };
    await showProgress(runtime, 'Indexing', async (onProgress) => {
      // One transaction per seller, so that other changes to the catalogue wait for one seller at most.
      for (const [index, { id }] of sellers.entries()) {
        await commitChange(async (tx) => {
          await refreshSellerListings(tx, id);
          return { subjectId: id, ...output };
        });
        onProgress((index + 1) / sellers.length);
      }
    });
    return output;
  });
}

export function registerCatalogCommands(program: Command, runtime: CliRuntime): void {
  const catalog = program.command('catalog').description('import, update and index products');
  registerImportCommand(catalog, runtime);
  registerUpdate(catalog, runtime);
  registerReindex(catalog, runtime);
}
