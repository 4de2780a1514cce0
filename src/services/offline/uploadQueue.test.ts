import { waitFor } from '@testing-library/react-native';

import { createErrorResponse, failWithNetworkError } from '../../../test/apiStub';
import { startServices, type TestOptions } from '../../../test/services';
import type { FollowUpRequest } from './uploadTypes';

const UPLOADED_FILE = { id: 'file-1', name: 'drawing.pdf', contentType: 'application/pdf', sizeBytes: 7 };
const FOLLOW_UP: FollowUpRequest = {
  method: 'POST',
  path: '/notifications/read',
  body: { invoiceNo: 'INV/7' },
  invalidates: ['sellerOrders'],
};

async function startQueue(options?: TestOptions) {
  const app = await startServices(options);
  const queue = app.services.session.store.getState().data.uploadQueue;
  const getUploads = () => queue.store.getState().uploads;
  return {
    ...app,
    queue,
    getUploads,
    addDrawing: (followUp?: FollowUpRequest) =>
      queue.addUpload('rfq', app.device.createFile('drawing.pdf', 'application/pdf'), followUp),
    waitForStatus: (status: string) => waitFor(() => expect(getUploads()[0]?.status).toBe(status)),
  };
}

test('a file added offline is sent on reconnect', async () => {
  const { api, device, addDrawing, getUploads, waitForStatus } = await startQueue({ isOffline: true });
  await addDrawing();
  expect(getUploads()[0].status).toBe('queued');

  device.setConnected(true);

  await waitForStatus('uploaded');
  expect(api.getRequests('POST', '/files')).toHaveLength(1);
});

test('an upload interrupted midway is repeated with the same idempotency key', async () => {
  const { api, device, services, addDrawing, getUploads, waitForStatus } = await startQueue();
  api.post('/files', () => {
    device.setConnected(false);
    failWithNetworkError();
  });
  await addDrawing();
  await waitFor(() => expect(services.connectivity.store.getState().isOffline).toBe(true));

  api.post('/files', UPLOADED_FILE);
  device.setConnected(true);

  await waitForStatus('uploaded');
  const { id } = getUploads()[0];
  expect(api.getRequests('POST', '/files').map(({ headers }) => headers.get('Idempotency-Key'))).toEqual([id, id]);
});

test('losing the network returns a stalled upload to the queue', async () => {
  const { device, addDrawing, waitForStatus } = await startQueue();
  const sendUpload = jest
    .spyOn(device.files, 'sendUpload')
    .mockImplementation(({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));
  await addDrawing();
  await waitFor(() => expect(sendUpload).toHaveBeenCalled());

  device.setConnected(false);

  await waitForStatus('queued');
});

test('a restart sends the stored copy, even when the picked file is gone', async () => {
  const first = await startQueue({ isOffline: true });
  await first.addDrawing();
  first.services.dispose();
  first.device.bytesByUri.delete('picked://drawing.pdf');

  const { api, waitForStatus } = await startQueue({ device: first.device, isOffline: false });

  await waitForStatus('uploaded');
  expect(await api.getRequests('POST', '/files')[0].body.get('file').text()).toBe('content');
});

test('a restart does not send an uploaded file again', async () => {
  const first = await startQueue();
  await first.addDrawing();
  await first.waitForStatus('uploaded');
  first.services.dispose();

  const { getUploads } = await startQueue({ device: first.device });

  expect(getUploads()).toMatchObject([{ status: 'uploaded', fileId: first.getUploads()[0].fileId }]);
});

test('a refused file fails with the reason and does not block the next one', async () => {
  const { api, addDrawing, getUploads, waitForStatus } = await startQueue();
  api.post('/files', createErrorResponse(415, 'unsupported_file_type'));
  await addDrawing();
  await waitForStatus('failed');

  api.post('/files', UPLOADED_FILE);
  await addDrawing();

  await waitFor(() =>
    expect(getUploads()).toMatchObject([{ failure: { code: 'unsupported_file_type' } }, { status: 'uploaded' }]),
  );
});

test('removing an upload deletes its stored copy', async () => {
  const { device, queue, addDrawing, getUploads } = await startQueue({ isOffline: true });
  await addDrawing();
  const { id, uri } = getUploads()[0];

  await queue.removeUpload(id);

  expect(device.bytesByUri.has(uri)).toBe(false);
});

test('a follow-up request carries the file id, and its success removes the entry', async () => {
  const { api, addDrawing, getUploads } = await startQueue();
  api.post('/files', UPLOADED_FILE);
  api.post('/notifications/read');

  await addDrawing(FOLLOW_UP);

  await waitFor(() => expect(getUploads()).toEqual([]));
  expect(api.getRequests('POST', '/notifications/read')).toMatchObject([
    { body: { invoiceNo: 'INV/7', fileId: 'file-1' } },
  ]);
});

test('a corrected follow-up request reuses the uploaded file', async () => {
  const { api, queue, addDrawing, getUploads, waitForStatus } = await startQueue();
  api.post('/notifications/read', createErrorResponse(409, 'duplicate_invoice_number'));
  await addDrawing(FOLLOW_UP);
  await waitForStatus('failed');

  api.post('/notifications/read');
  await queue.retryUpload(getUploads()[0].id, { ...FOLLOW_UP, body: { invoiceNo: 'INV/8' } });

  await waitFor(() => expect(getUploads()).toEqual([]));
  expect(api.getRequests('POST', '/files')).toHaveLength(1);
  expect(api.getRequests('POST', '/notifications/read')[1].body).toMatchObject({ invoiceNo: 'INV/8' });
});
