import account from './account.json';
import addresses from './addresses.json';
import attachments from './attachments.json';
import auth from './auth.json';
import cart from './cart.json';
import catalog from './catalog.json';
import common from './common.json';
import home from './home.json';
import list from './list.json';
import notifications from './notifications.json';
import orders from './orders.json';
import quotes from './quotes.json';
import reports from './reports.json';
import rfqs from './rfqs.json';
import seller from './seller.json';
import support from './support.json';
import system from './system.json';

export const hi = {
  account,
  addresses,
  attachments,
  auth,
  cart,
  catalog,
  common,
  home,
  list,
  notifications,
  orders,
  quotes,
  reports,
  rfqs,
  seller,
  support,
  system,
};
