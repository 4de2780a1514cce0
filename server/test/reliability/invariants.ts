/** Each query returns the ids of the records that break the invariant. $1 is every product's initial stock. */
const INVARIANT_QUERIES = {
  'stock is conserved and not negative': `
    select p.id from products p
    -- A deleted seller's products are inactive, and their stock is erased.
    where p.stock < 0 or p.active and $1 <> p.stock + (
      select coalesce(sum((line ->> 'qty')::int), 0)
      from sub_orders s, jsonb_array_elements(s.lines) line
      where line ->> 'productId' = p.id::text and (
        s.status not in ('rejected', 'cancelled')
        -- A claim that cancels a sub-order refunds it, and does not restock it.
        or exists (select from claims c where c.sub_order_id = s.id and c.refund_paise > 0)))`,

  'credit used equals the ledger and the dues': `
    select a.company_id from credit_accounts a
    where a.used_paise <> (
        select coalesce(sum(case kind when 'reservation' then amount_paise else -amount_paise end), 0)
        from credit_entries where company_id = a.company_id)
      or a.used_paise <> (select coalesce(sum(outstanding_paise), 0) from credit_dues where company_id = a.company_id)
      -- A closed account has a limit of 0, and keeps its debt.
      or (a.limit_paise > 0 and a.used_paise > a.limit_paise)`,

  'an order total equals its sub-orders': `
    select o.id from orders o
    where o.total_paise is distinct from (select sum(total_paise) from sub_orders where order_id = o.id)`,

  'a sub-order total equals its lines': `
    select s.id from sub_orders s
    where s.total_paise <> (
      select sum("taxablePaise" + "cgstPaise" + "sgstPaise" + "igstPaise")
      from jsonb_to_recordset(s.lines) line ("taxablePaise" bigint, "cgstPaise" bigint, "sgstPaise" bigint, "igstPaise" bigint))`,

  'money captured or reserved equals active sub-orders plus refunds and releases': `
    select o.id from orders o
    where (select coalesce(sum(captured_paise), 0) from payments where order_id = o.id)
      + (select coalesce(sum(case e.kind when 'reservation' then e.amount_paise else -e.amount_paise end), 0)
         from credit_entries e join sub_orders s on s.id = e.sub_order_id where s.order_id = o.id)
      <> (select coalesce(sum(amount_paise), 0) from refunds where order_id = o.id)
      + (select coalesce(sum(s.total_paise - (select coalesce(sum(refund_paise), 0) from claims where sub_order_id = s.id)), 0)
         from sub_orders s
         where s.order_id = o.id and o.confirmed_at is not null and s.status not in ('rejected', 'cancelled'))`,

  'the monthly invoice totals equal the current invoices of active sub-orders': `
    select buyer_company_id from (
      select buyer_company_id, month, invoice_count, total_paise, tax_paise from invoice_totals
      union all
      select i.buyer_company_id, to_char(i.invoice_date, 'YYYY-MM'), -1, -s.total_paise, -s.tax_paise
      from invoices i join sub_orders s on s.id = i.sub_order_id
      where i.is_current and s.status not in ('rejected', 'cancelled')) entries
    group by buyer_company_id, month
    having sum(invoice_count) <> 0 or sum(total_paise) <> 0 or sum(tax_paise) <> 0`,

  'at most one quote of an RFQ is accepted': `
    select rfq_id from quotes where status = 'accepted' group by rfq_id having count(*) > 1`,

  'a quote is in at most one order that was not cancelled unpaid': `
    select (line ->> 'quoteId')::uuid
    from orders o join sub_orders s on s.order_id = o.id, jsonb_array_elements(s.lines) line
    where line ->> 'quoteId' is not null and o.cancellation_reason is null
    group by 1 having count(distinct o.id) > 1`,

  'the order status is derived from its sub-orders': `
    select o.id from orders o join sub_orders s on s.order_id = o.id
    group by o.id
    having o.status::text <> case
      when bool_and(s.status in ('rejected', 'cancelled')) then 'cancelled'
      when o.confirmed_at is null then 'payment_pending'
      when bool_and(s.status in ('delivered', 'rejected', 'cancelled')) then 'completed'
      when bool_or(s.status in ('shipped', 'in_transit', 'delivered')) then 'partially_shipped'
      else 'placed' end`,
};

const VIOLATIONS_QUERY = {
  name: 'find_invariant_violations',
  text: Object.entries(INVARIANT_QUERIES)
    .map(([invariant, query]) => `select '${invariant}' as invariant, violation.id from (${query}) violation (id)`)
    .join(' union all '),
};

/** Restates the money and stock rules in SQL, independently of the code that writes the tables. */
export async function findInvariantViolations(pool, initialStock) {
  return (await pool.query({ ...VIOLATIONS_QUERY, values: [initialStock] })).rows;
}

/** Compares the database with what the gateway captured and paid back. Call it once every webhook and job has run. */
export async function findGatewayDifferences(pool, gateway) {
  const sumAmounts = (records) => records.reduce((total, record) => total + record.amountPaise, 0);
  const { rows } = await pool.query(`
    select (select coalesce(sum(captured_paise), 0) from payments)::float8 as captured,
      (select coalesce(sum(amount_paise), 0) from refunds where payment_id is not null)::float8 as refunded`);
  return {
    capturedPaise:
      rows[0].captured - sumAmounts([...gateway.payments.values()].filter(({ status }) => status === 'captured')),
    refundedPaise: rows[0].refunded - sumAmounts([...gateway.refunds.values()]),
  };
}
