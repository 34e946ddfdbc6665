import { printerSchema } from './printers';

const INPUT = { name: 'Truck', host: '192.168.1.50', port: '9100', labelSize: '3x2', dpi: 203 };

test.each([' 192.168.1.50 ', 'zebra-1.local'])('the host "%s" is accepted', (host) => {
  expect(printerSchema.parse({ ...INPUT, host })).toMatchObject({ host: host.trim(), port: 9100 });
});

test.each(['', '192.168.1', '192.168.1.300', '192.168.1.50:9100', 'http://zebra'])(
  'the host "%s" is refused',
  (host) => {
    expect(printerSchema.safeParse({ ...INPUT, host }).error?.issues[0]?.path).toEqual(['host']);
  },
);

test.each(['', '0', '65536', '91.5'])('the port "%s" is refused', (port) => {
  expect(printerSchema.safeParse({ ...INPUT, port }).error?.issues[0]?.path).toEqual(['port']);
});
