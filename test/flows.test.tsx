import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { END_MILL, fillCart, findProductId, HELMET } from '../e2e/support/cartSteps';
import { advanceSubOrder, createPaidOrder, INVOICE_PDF, SHIPMENT, uploadInvoice } from '../e2e/support/fulfilment';
import { createRfq, getDateAfterDays, sendQuote } from '../e2e/support/rfqs';
import { TEST_LOGINS } from '../e2e/support/serverClient';
import { fillField } from './actions';
import { fillFields, openApp, openTab, pressButton, signIn } from './flowSteps';
import { setUpRealServer } from './realServer';

jest.unmock('socket.io-client');

// One file holds every flow, so that the database is seeded once per preset.
const server = setUpRealServer();

// Real responses arrive at any time, so updates cannot all be wrapped in `act`. The tests wait for what is visible.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

describe('buying', () => {
  async function addEndMillToCart(qty: number) {
    const buyer = await server.signUp();
    await openApp(server, buyer, { link: `dhuri://products/${await findProductId(buyer, END_MILL)}` });
    await fillField('Quantity', String(qty));
    await pressButton('Add to cart');
    await pressButton('Cart, 1 item');
    await screen.findByText('Seller total');
  }

  async function openTwoSellerCart() {
    const buyer = await server.signUp();
    await fillCart(buyer, [
      [END_MILL, 10],
      [HELMET, 1],
    ]);
    await openApp(server, buyer);
    await pressButton('Cart, 2 items');
    return buyer;
  }

  test('acceptance 1: an invalid GSTIN shows an error, and a valid one opens an empty Home', async () => {
    await openApp(server);
    await signIn(server, '9876543210');
    fireEvent.press(await screen.findByRole('radio', { name: /^Buyer/ }));
    await pressButton('Continue');
    await fillFields({
      'Your name': 'Test Buyer',
      'Legal name': 'Narela Precision Works',
      GSTIN: '07ZZZCZ9999Z1ZA',
      'Billing address': '12, Barakhamba Road',
      City: 'New Delhi',
      'Pin code': '110001',
    });
    await pressButton('Start buying');
    expect(await screen.findByText(/This GSTIN has a typing mistake/)).toBeOnTheScreen();

    await fillField('GSTIN', '07ZZZCZ9999Z1ZL');
    await pressButton('Start buying');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cart, empty' })).toBeOnTheScreen();
  });

  test('acceptance 2: 10 pieces at the ₹450 tier show ₹4,500 before tax', async () => {
    await addEndMillToCart(10);

    expect(screen.getByText('₹4,500')).toBeOnTheScreen();
  });

  test('acceptance 3: a quantity of 1 is accepted with no minimum warning', async () => {
    await addEndMillToCart(1);

    expect(screen.queryByText(/minimum/i)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
  });

  test('acceptance 4: the Delhi group shows CGST and SGST, and the Maharashtra group IGST', async () => {
    await openTwoSellerCart();

    const taxLabels = await screen.findAllByText(/^[CSI]GST \d/);

    expect(taxLabels.map((label) => label.props.children)).toEqual(['CGST 9%', 'SGST 9%', 'IGST 18%']);
  });

  test('acceptance 5: an online payment gives one order with two placed sub-orders', async () => {
    const buyer = await openTwoSellerCart();

    await pressButton('Checkout');
    await pressButton(/^Pay ₹/);

    await screen.findByRole('heading', { name: 'Shipment 2 of 2' });
    const { items } = await buyer.get('/orders');
    expect(items).toHaveLength(1);
    expect((await buyer.get(`/orders/${items[0].id}`)).subOrders).toMatchObject([
      { status: 'placed' },
      { status: 'placed' },
    ]);
  });
});

describe('acceptance 8', () => {
  test('the buyer submits an RFQ', async () => {
    const buyer = await server.signUp();
    await openApp(server, buyer);
    await screen.findByRole('button', { name: /^Deliver to.*110001/ });

    await pressButton('Request quotes');
    await fillFields({ Title: 'Reamers for gear housing', Description: 'HSS reamer 12 mm H7', Quantity: '50' });
    await pressButton(/^Category/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Cutting tools' }));
    await pressButton(/^Needed by/);
    fireEvent.changeText(screen.getByTestId('date-picker'), getDateAfterDays(15));
    await pressButton('Send request');

    expect(await screen.findByText(/We will notify you of each quote/)).toBeOnTheScreen();
  });

  test('a verified seller sends a quote', async () => {
    const buyer = await server.signUp();
    const rfq = await createRfq(buyer);
    await openApp(server, await server.signIn(TEST_LOGINS.seller));

    fireEvent.press(await screen.findByRole('tab', { name: /^Open RFQs/ }));
    await pressButton(`Send quote for Reamers for gear housing`);
    await fillField(/^Unit price/, '620');
    await fillField(/^HSN/, '82076010');
    await fillField('Lead time', '7');
    await pressButton('Send quote');

    await waitFor(async () =>
      expect((await buyer.get(`/rfqs/${rfq.id}`)).quotes).toMatchObject([{ lines: [{ unitPaise: 62_000 }] }]),
    );
  });

  test('the buyer is notified of the quote, and accepting it adds lines at the quoted prices', async () => {
    const buyer = await server.signUp();
    const seller = await server.signIn(TEST_LOGINS.seller);
    const rfq = await createRfq(buyer);
    await openApp(server, buyer);
    await pressButton('Notifications');
    await screen.findByText('Nothing new');

    await sendQuote(seller, rfq, [62_000]);
    await pressButton(/Yamunika Tooling quoted ₹36,580/);
    await pressButton(/^Accept Yamunika's quote/);
    await pressButton('Accept quote');

    await screen.findByRole('heading', { name: 'Cart' });
    expect(await screen.findByText(/₹620 \/ piece/)).toBeOnTheScreen();
  });
});

describe('acceptance 9', () => {
  async function createAcceptedSale() {
    const buyer = await server.signUp();
    const seller = await server.signIn(TEST_LOGINS.seller);
    const order = await createPaidOrder(server, buyer, { [END_MILL.sku]: 10 });
    const subOrderId = order.subOrders[0].id;
    await advanceSubOrder(seller, subOrderId, ['accept']);
    return { buyer, seller, order, subOrderId };
  }

  test('the seller marks a sub-order shipped with an AWB', async () => {
    const { buyer, seller, order, subOrderId } = await createAcceptedSale();
    await openApp(server, seller, { link: `dhuri://seller-orders/${subOrderId}` });

    await pressButton('Mark shipped');
    await fillFields({ Courier: SHIPMENT.courier, 'AWB number': SHIPMENT.awb });
    await pressButton('Confirm shipment');

    await screen.findByRole('button', { name: 'Mark delivered' });
    expect((await buyer.get(`/orders/${order.id}`)).subOrders).toMatchObject([{ status: 'shipped', ...SHIPMENT }]);
  });

  test("the buyer's timeline shows shipped without a reload", async () => {
    const { buyer, seller, order, subOrderId } = await createAcceptedSale();
    await openApp(server, buyer, { link: `dhuri://orders/${order.id}` });
    await screen.findByRole('listitem', { name: 'Shipped, not yet' });

    await advanceSubOrder(seller, subOrderId, ['ship']);

    expect(await screen.findByRole('listitem', { name: /^Shipped, \d/ })).toBeOnTheScreen();
  });

  test('after delivery the buyer downloads the uploaded PDF', async () => {
    const { buyer, seller, order, subOrderId } = await createAcceptedSale();
    await uploadInvoice(seller, subOrderId, 'YT/2041');
    await advanceSubOrder(seller, subOrderId, ['ship', 'deliver']);
    const device = await openApp(server, buyer, { link: `dhuri://orders/${order.id}` });

    await pressButton('GST invoice');

    await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
    const [{ uri, contentType }] = device.files.shareFile.mock.lastCall!;
    expect(contentType).toBe('application/pdf');
    expect(Buffer.from(device.bytesByUri.get(uri)!)).toEqual(INVOICE_PDF.buffer);
  });

  test('an invoice upload whose response is lost completes once after a restart', async () => {
    const { buyer, seller, order, subOrderId } = await createAcceptedSale();
    const link = `dhuri://seller-orders/${subOrderId}`;
    const device = await openApp(server, seller, { link });
    device.pickers.pickFiles.mockResolvedValue([
      device.createFile(INVOICE_PDF.name, INVOICE_PDF.mimeType, INVOICE_PDF.buffer),
    ]);
    const { sendUpload } = device.files;
    const storedFileIds = [];
    jest.spyOn(device.files, 'sendUpload').mockImplementation(async (request) => {
      const response = await sendUpload(request);
      if (storedFileIds.push(JSON.parse(response.body).id) > 1) return response;
      device.setConnected(false);
      throw new Error('Connection lost');
    });
    await pressButton('Upload invoice');
    await pressButton(/Choose PDF/);
    await fillField('Invoice number', 'YT/2041');
    await pressButton('Send invoice');
    await screen.findByText('Uploads when you are back online');

    screen.unmount();
    device.setConnected(true);
    await openApp(server, undefined, { device, link });

    await screen.findByRole('button', { name: 'Replace invoice' });
    expect(storedFileIds).toEqual([storedFileIds[0], storedFileIds[0]]);
    expect((await buyer.get(`/orders/${order.id}`)).subOrders[0].invoice.invoiceNo).toBe('YT/2041');
  });
});

describe('the cache', () => {
  /** Leaves a device whose storage holds a buyer's order list and a filled cart. */
  async function cacheOrdersAndCart() {
    const buyer = await server.signUp();
    const order = await createPaidOrder(server, buyer, { [END_MILL.sku]: 10 });
    await fillCart(buyer, [[HELMET, 1]]);
    const device = await openApp(server, buyer);
    await waitFor(async () => {
      const cache = await AsyncStorage.getItem('queryCache');
      expect(cache).toContain(order.reference);
      expect(cache).toContain('Sahyagiri');
    });
    return { device, order };
  }

  test('acceptance 10: a cold start offline shows the cached orders with a banner, and Checkout is disabled', async () => {
    const { device, order } = await cacheOrdersAndCart();
    screen.unmount();
    device.setConnected(false);

    await openApp(server, undefined, { device });
    await openTab('Orders');

    expect(await screen.findByText(order.reference)).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /You are offline. Showing what was saved at/ })).toBeOnTheScreen();
    await pressButton('Cart, 1 item');
    expect(await screen.findByRole('button', { name: 'Checkout' })).toBeDisabled();
  });

  test('a second user of the phone sees nothing of the first', async () => {
    const { order } = await cacheOrdersAndCart();

    await openTab('Account');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await signIn(server, TEST_LOGINS.lowCreditBuyer.phone);

    await screen.findByRole('button', { name: 'Cart, empty' });
    expect(screen.queryByText(order.reference, { includeHiddenElements: true })).toBeNull();
    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toMatch(new RegExp(`${order.reference}|Okhla Pump Works`));
  });
});
