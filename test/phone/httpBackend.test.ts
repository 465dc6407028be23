// Runs the HTTP backend through axios and React Native's own XMLHttpRequest, over a mock of the
// native networking module. Binary bodies cross that boundary as base64.
import { createHttpBackend } from '@/services/backend/httpBackend';

const mockListeners = new Map();
const mockNetworking = {
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
  sendRequest: jest.fn(),
};
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({ default: mockNetworking }));

// axios selects its adapter as it loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const axios = jest.requireActual('axios');

const REQUEST_ID = 1;
const PHOTO = { id: 'photo', size: 'full' };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80);
const session = createHttpBackend(axios.create({ baseURL: 'https://api.fondays.example' })).session(
  'token',
);

const encodeBase64 = (content) => Buffer.from(content).toString('base64');
const emitEvent = (eventName, ...values) => mockListeners.get(eventName)([REQUEST_ID, ...values]);

function mockResponse(status, body) {
  mockNetworking.sendRequest.mockImplementationOnce((...parameters) => {
    const onRequestId = parameters.find((parameter) => typeof parameter === 'function');
    onRequestId(REQUEST_ID);
    emitEvent('didReceiveNetworkResponse', status, {});
    emitEvent('didReceiveNetworkData', body);
    emitEvent('didCompleteNetworkResponse');
  });
}

test('upload() sends exactly the bytes of the given view', async () => {
  mockResponse(204, '');
  await session.upload(PHOTO, Uint8Array.of(0, ...JPEG_BYTES).subarray(1));
  const [, , , , body] = mockNetworking.sendRequest.mock.lastCall;
  expect(new Uint8Array(body)).toEqual(JPEG_BYTES);
});

test('download() returns the bytes of the response', async () => {
  mockResponse(200, encodeBase64(JPEG_BYTES));
  expect(await session.download(PHOTO)).toEqual(JPEG_BYTES);
});

test('download() decodes an API error from a binary response', async () => {
  const error = { code: 'signed_out', message: 'Sign in again' };
  mockResponse(401, encodeBase64(JSON.stringify({ error })));
  await expect(session.download(PHOTO)).rejects.toMatchObject({ code: 'signed_out' });
});
