import { eq, getTableColumns } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { addresses } from '../../db/schema/addresses';
import type { Address } from './schemas';

const { number: numberColumn, companyId: companyIdColumn, ...publicColumns } = getTableColumns(addresses);

export const ADDRESS_COLUMNS = publicColumns;

/** The default address comes first. */
export function listAddresses({ db }: Context, buyer: Buyer): Promise<Address[]> {
  return db.select(ADDRESS_COLUMNS).from(addresses).where(eq(companyIdColumn, buyer.companyId)).orderBy(numberColumn);
}
