import type { components } from '../generated/schema';

export type Schemas = components['schemas'];

export type RowsByTable = Schemas['PulledRows'];
export type TableName = keyof RowsByTable;
export type RecordOf<Table extends TableName> = NonNullable<RowsByTable[Table]>[number];

export type Payload = Schemas['PayloadRequest'];
export type ActionName = Payload['action'];
export type ActionData<Action extends ActionName> = Extract<Payload, { action: Action }>['data'];

export type Account = Schemas['Account'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
export type Lab = Schemas['Lab'];
export type Analysis = Schemas['Analysis'];
export type Project = Schemas['Project'];
export type Location = Schemas['Location'];
export type SamplingEvent = Schemas['SamplingEvent'];
export type PlannedSample = Schemas['PlannedSample'];
export type LocationVisit = Schemas['LocationVisit'];
export type SampleSet = Schemas['SampleSet'];
export type Sample = Schemas['Sample'];
export type LabelPrint = Schemas['LabelPrint'];
export type Reading = Schemas['Reading'];
export type Photo = Schemas['Photo'];
export type Cooler = Schemas['Cooler'];
export type TransferOffer = Schemas['TransferOffer'];
export type CustodyEvent = RecordOf<'custodyEvents'>;
export type ReviewItem = RecordOf<'reviewItems'>;
