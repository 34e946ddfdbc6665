import { dependencies } from '../../../package.json';

interface Credit {
  name: string;
  /** An SPDX identifier, or null for the public domain. */
  license: string | null;
  notice?: string;
}

const NON_MIT_LICENSES: Record<string, string> = {
  canonicalize: 'Apache-2.0',
  'lucide-react-native': 'ISC',
};

export const CREDITS: Record<'fonts' | 'map' | 'software', Credit[]> = {
  fonts: [
    {
      name: 'Plus Jakarta Sans',
      license: 'OFL-1.1',
      notice: '© 2020 The Plus Jakarta Sans Project Authors',
    },
    {
      name: 'JetBrains Mono',
      license: 'OFL-1.1',
      notice: '© 2020 The JetBrains Mono Project Authors',
    },
    { name: 'Noto Sans', license: 'OFL-1.1', notice: '© 2022 The Noto Project Authors' },
  ],
  map: [
    { name: 'Natural Earth', license: null, notice: 'naturalearthdata.com' },
    { name: 'US Census Bureau', license: null, notice: 'census.gov' },
    { name: 'GeoNames', license: 'CC-BY-4.0', notice: 'geonames.org' },
  ],
  software: Object.keys(dependencies).map((name) => ({
    name,
    license: NON_MIT_LICENSES[name] ?? 'MIT',
  })),
};
