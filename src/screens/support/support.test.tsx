import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { getLatestSocket } from '../../../test/mocks/socketIoClient';
import { renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { TicketCreateScreen } from './TicketCreateScreen';
import { TicketScreen } from './TicketScreen';
import { TicketsScreen } from './TicketsScreen';

const QUESTION = { id: 'message-1', from: 'user', text: 'Which tap?', at: '2026-03-04T06:00:00Z', attachments: [] };
const REPLY = { ...QUESTION, id: 'message-2', from: 'support', text: 'A spiral flute tap.' };
const TICKET = {
  id: 'ticket-1',
  reference: 'SR-3001',
  topic: 'technical',
  status: 'open',
  createdAt: QUESTION.at,
  order: null,
  product: null,
  schedule: [],
  messages: [QUESTION],
};
let api;

beforeEach(() => {
  api = createApiStub();
  api.get('/tickets/{id}', TICKET);
  api.post('/tickets', TICKET);
});

const typeMessage = async (text) => userEvent.type(await screen.findByLabelText('Message'), text);

test('the list marks a ticket that support has answered', async () => {
  api.get('/tickets', { items: [{ ...TICKET, lastMessage: REPLY }], nextCursor: null });
  await renderScreen(TicketsScreen, { api });

  expect(await screen.findByText('Support replied')).toBeOnTheScreen();
});

describe('a new ticket', () => {
  const renderForm = (options = {}) => renderScreen(TicketCreateScreen, { api, routes: ['Ticket'], ...options });

  async function submitTicket() {
    await pressButton('Send to support');
    await screen.findByText('Sent to support');
    return api.getRequests('POST', '/tickets')[0].body;
  }

  test('opens its thread once it is sent', async () => {
    const { getCurrentRoute } = await renderForm();
    await typeMessage('Which tap?');

    await submitTicket();

    expect(getCurrentRoute()).toEqual({ name: 'Ticket', params: { ticketId: TICKET.id } });
  });

  test('refers to the order that it was opened from', async () => {
    await renderForm({ params: { orderId: 'order-1' } });
    await typeMessage('Late');

    expect(await submitTicket()).toMatchObject({ topic: 'order_issue', orderId: 'order-1', schedule: [] });
  });

  test('sends the quantity and date of a bulk delivery', async () => {
    await renderForm({ params: { topic: 'bulk_scheduling', qty: 2000, message: 'Monthly discs' } });
    await pressButton(/Needed on/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2099-01-20');

    expect(await submitTicket()).toMatchObject({ schedule: [{ qty: 2000, date: '2099-01-20' }] });
  });

  test('needs a date for each bulk delivery', async () => {
    await renderForm({ params: { topic: 'bulk_scheduling', qty: 2000, message: 'Monthly discs' } });
    await pressButton('Add another delivery');

    await pressButton('Send to support');

    expect(await screen.findAllByText('Choose a date.')).toHaveLength(2);
  });

  test('does not offer bulk scheduling to a seller', async () => {
    await renderForm({ user: SELLER });

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  test('keeps its text after a restart', async () => {
    const { device } = await renderForm();
    await typeMessage('Which tap?');
    screen.unmount();

    await renderForm({ device });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Which tap?');
  });
});

describe('a thread', () => {
  const renderThread = () => renderScreen(TicketScreen, { api, params: { ticketId: TICKET.id } });

  test('shows a reply that the socket announces', async () => {
    await renderThread();
    await screen.findByText(QUESTION.text);
    api.get('/tickets/{id}', { ...TICKET, messages: [QUESTION, REPLY] });

    act(() => void getLatestSocket().emit('ticket.message'));

    expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
  });

  test('moves a sent message from the input into the thread', async () => {
    api.post('/tickets/{id}/messages', ({ body }) => {
      const ticket = { ...TICKET, messages: [QUESTION, { ...QUESTION, id: 'message-3', text: body.text }] };
      api.get('/tickets/{id}', ticket);
      return ticket;
    });
    await renderThread();
    await typeMessage('Size M10');

    await pressButton('Send');

    expect(await screen.findByText('Size M10')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  });

  test('keeps a refused message and gives the reason', async () => {
    api.post('/tickets/{id}/messages', createErrorResponse(409, 'message_limit', { maxCount: 200 }));
    await renderThread();
    await typeMessage('Size M10');

    await pressButton('Send');

    expect(await screen.findByText(/has reached 200 messages/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Size M10');
  });

  test('the offline hint replaces an earlier send error', async () => {
    api.post('/tickets/{id}/messages', createErrorResponse(409, 'message_limit', { maxCount: 200 }));
    const { device } = await renderThread();
    await typeMessage('Size M10');
    await pressButton('Send');
    await screen.findByText(/has reached 200 messages/);

    act(() => device.setConnected(false));

    expect(await screen.findByText('Your message is kept until you can send it.')).toBeOnTheScreen();
  });

  test('cannot send offline', async () => {
    const { device } = await renderThread();
    await typeMessage('Size M10');

    act(() => device.setConnected(false));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
  });
});
