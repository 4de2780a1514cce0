import { createErrorResponse, type ApiStub } from './apiStub';

const DELHI = { pincode: '110001', district: 'New Delhi', stateCode: '07', lat: 28.63, lng: 77.22 };
export const PUNE = { pincode: '411026', district: 'Pune', stateCode: '27', lat: 18.63, lng: 73.84 };

export function stubPincodes(api: ApiStub) {
  api.get(
    '/pincodes/{pincode}',
    ({ params }) =>
      [DELHI, PUNE].find(({ pincode }) => pincode === params.pincode) ?? createErrorResponse(404, 'not_found'),
  );
}
