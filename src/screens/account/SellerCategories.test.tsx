import { pressButton } from '../../../test/actions';
import { renderComponent } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { SellerCategories } from './SellerCategories';

test('a seller without categories can ask support for them', async () => {
  const { getCurrentRoute } = await renderComponent(<SellerCategories categories={[]} />, {
    user: SELLER,
    routes: ['TicketCreate'],
  });

  await pressButton('Tell support what you sell');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketCreate', params: { topic: 'technical' } });
});
