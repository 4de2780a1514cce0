import { formatRupeesExact, SHIPPING_ZONES, type ShippingRule, type ShippingZone } from '@dhuri/domain';
import { Option, type Command } from 'commander';
import type { Transaction } from '../../db/database';
import { PincodeSchema } from '../../fields';
import { removeZones, setZoneTerms } from '../../modules/shipping/change-shipping-rules';
import { listShippingRules } from '../../modules/shipping/shipping-rules';
import { createIntegerParser, createSchemaParser, parseAmountPaise } from '../arguments';
import { setHandler, type AuditedChange, type CliRuntime, type CommandOutput } from '../cli';
import { createCompanyArgument, findOneCompany } from '../find-company';
import { formatTable } from '../format';

interface RuleInput {
  seller: string;
  zone: ShippingZone[];
  days: number;
  /** In paise. */
  fee: number;
  /** In paise. */
  freeAbove?: number;
  origin?: string;
}

const MAX_BASE_DAYS = 90;

function createZoneOption(): Option {
  return new Option('--zone <zones...>', 'one or more').choices(SHIPPING_ZONES).makeOptionMandatory();
}

function describeRules(rules: ShippingRule[]): CommandOutput {
  const text = formatTable(
    rules,
    {
      Zone: (rule) => rule.zone,
      Origin: (rule) => rule.originPincode,
      Days: (rule) => rule.baseDays,
      Fee: (rule) => formatRupeesExact(rule.feePaise),
      'Free from': (rule) => (rule.freeAbovePaise === null ? 'never' : formatRupeesExact(rule.freeAbovePaise)),
    },
    'The seller has no shipping rule, so it delivers nowhere.',
  );
  return { data: rules, text };
}

async function changeRules(
  tx: Transaction,
  sellerReference: string,
  applyChange: (sellerId: string) => Promise<ShippingRule[]>,
): Promise<AuditedChange> {
  const { id } = await findOneCompany(tx, sellerReference, { kind: 'seller' });
  const rules = await applyChange(id);
  return { subjectId: id, details: { rules }, ...describeRules(rules) };
}

export function registerShippingCommands(sellers: Command, runtime: CliRuntime): void {
  const show = sellers
    .command('show-shipping')
    .description("list a seller's shipping rules")
    .addArgument(createCompanyArgument('seller'));
  setHandler<{ seller: string }>(runtime, show, async ({ context, input }) => {
    const { id } = await findOneCompany(context.db, input.seller, { kind: 'seller' });
    return describeRules(await listShippingRules(context.db, id));
  });

  const set = sellers
    .command('set-shipping')
    .description('set the shipping rule of the given zones')
    .addArgument(createCompanyArgument('seller'))
    .addOption(createZoneOption())
    .requiredOption('--days <count>', 'days until dispatch', createIntegerParser(0, MAX_BASE_DAYS))
    .requiredOption('--fee <rupees>', 'before tax', parseAmountPaise)
    .option('--free-above <rupees>', 'the subtotal from which shipping is free (default: never)', parseAmountPaise)
    .option(
      '--origin <pincode>',
      'for every zone (default: as now, or the billing pin code)',
      createSchemaParser(PincodeSchema),
    );
  setHandler<RuleInput>(runtime, set, ({ input, commitChange }) => {
    const {
      zone: zones,
      days: baseDays,
      fee: feePaise,
      freeAbove: freeAbovePaise = null,
      origin: originPincode,
    } = input;
    const terms = { zones, baseDays, feePaise, freeAbovePaise, originPincode };
    return commitChange((tx) => changeRules(tx, input.seller, (sellerId) => setZoneTerms(tx, { sellerId, ...terms })));
  });

  const remove = sellers
    .command('remove-shipping')
    .description('stop delivering to the given zones')
    .addArgument(createCompanyArgument('seller'))
    .addOption(createZoneOption());
  setHandler<Pick<RuleInput, 'seller' | 'zone'>>(runtime, remove, ({ input, commitChange }) =>
    commitChange((tx) => changeRules(tx, input.seller, (sellerId) => removeZones(tx, { sellerId, zones: input.zone }))),
  );
}
