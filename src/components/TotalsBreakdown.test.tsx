import { calculateTotals } from '@dhuri/domain';
import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/render';
import { TotalsBreakdown } from './TotalsBreakdown';

function renderTotals({ taxSplit, deliveryStateCode = '07', ratesPct = [18] }) {
  const lines = ratesPct.map((gstRatePct) => ({ qty: 1, unitPaise: 100_000, gstRatePct }));
  const totals = { ...calculateTotals({ taxSplit, shippingPaise: 0, lines }), shippingPaise: 0 };
  return renderComponent(<TotalsBreakdown totals={totals} deliveryStateCode={deliveryStateCode} lines={lines} />);
}

const getTaxLabels = () => screen.getAllByText(/GST/).map((text) => text.props.children);

test('shows half the rate as CGST and half as SGST within a state', async () => {
  await renderTotals({ taxSplit: 'intra', ratesPct: [5] });

  expect(getTaxLabels()).toEqual(['CGST 2.5%', 'SGST 2.5%']);
});

test('shows the full rate as IGST between states', async () => {
  await renderTotals({ taxSplit: 'inter' });

  expect(getTaxLabels()).toEqual(['IGST 18%']);
});

test('names the state tax UTGST in Chandigarh', async () => {
  await renderTotals({ taxSplit: 'intra', deliveryStateCode: '04' });

  expect(getTaxLabels()).toEqual(['CGST 9%', 'UTGST 9%']);
});

test('omits the rate when the lines have different rates', async () => {
  await renderTotals({ taxSplit: 'inter', ratesPct: [5, 18] });

  expect(getTaxLabels()).toEqual(['IGST']);
});
