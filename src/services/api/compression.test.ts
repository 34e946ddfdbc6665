import { gunzipSync } from 'node:zlib';

import { buildCompressedRequest } from './compression';

test('a short body is sent as plain JSON', () => {
  const { headers, bodySerializer } = buildCompressedRequest({ note: 'Dry' });
  expect([headers, bodySerializer()]).toEqual([{}, '{"note":"Dry"}']);
});

test('a long body is sent as gzip that decodes to the same JSON', () => {
  const body = { note: '4 °C 🧊 '.repeat(5000) };
  const { headers, bodySerializer } = buildCompressedRequest(body);
  expect(headers).toEqual({ 'Content-Encoding': 'gzip' });
  expect(bodySerializer().length).toBeLessThan(1000);
  expect(JSON.parse(gunzipSync(bodySerializer()).toString())).toEqual(body);
});
