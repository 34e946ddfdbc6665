import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import * as limits from './limits';

const { info, paths, components } = parse(readFileSync('server/openapi.yaml', 'utf8'));

/** Returns the upper bound of each `Schema.field` of a request. */
function listBounds(...fieldNames: string[]): number[] {
  return fieldNames.map((fieldName) => {
    const [schemaName, propertyName] = fieldName.split('.');
    const property = components.schemas[`${schemaName}Request`].properties[propertyName!];
    return property.maxLength ?? property.maxItems ?? property.maximum;
  });
}

const feedLimit = paths['/monitor/{project_id}'].get.parameters.find(
  (parameter: { name: string }) => parameter.name === 'limit',
);

/** The server's value for each field to which the app applies a limit. */
const SERVER_VALUES: Record<keyof typeof limits, number[]> = {
  MAX_NAME_LENGTH: listBounds(
    ...['CreateOrganization.name', 'Profile.displayName', 'VerifyCode.deviceName', 'Lab.name'],
    ...['CreateProject.name', 'CreateProject.client', 'CreateProject.poNumber', 'CreateEvent.name'],
    ...['CreateLocation.name', 'AddFieldLocation.name', 'Analysis.name', 'CreateCooler.name'],
    ...['AddedPlanLine.bottleType', 'AddedPlanLine.preservative', 'LogPrints.printerName'],
    ...['ReadingValue.parameter', 'ReadingValue.unit', 'ReadingValue.meterId'],
    ...['ShippedDetails.carrier', 'ShippedDetails.trackingNumber'],
  ),
  MAX_TEXT_LENGTH: listBounds(
    ...['CreateProject.siteAddress', 'CreateLocation.notes', 'AddedPlanLine.instructions'],
    ...['CreateEvent.instructions', 'CreateEvent.labInstructions', 'AddPhoto.caption'],
    ...['UpdateVisit.observations', 'UpdateVisit.outcomeReason', 'CollectSamples.unstableReason'],
    ...['RejectedEvent.note', 'CorrectedEvent.note', 'ReceiptEvent.note'],
    ...['VoidReadings.voidReason', 'ResolveReviewItem.resolutionNote'],
  ),
  MAX_EMAIL_LENGTH: listBounds('SendCode.email', 'Invite.email', 'Lab.contactEmail'),
  MAX_CODE_LENGTH: listBounds('SealedSample.code', 'ReceiptDetails.sealCode'),
  MAX_SHORT_CODE_LENGTH: listBounds('CreateLocation.shortCode', 'AddFieldLocation.shortCode'),
  MAX_MAGNITUDE: listBounds(
    ...['ReadingValue.value', 'CreateLocation.wellDepth'],
    ...['AddedPlanLine.depthTop', 'PurgeCriterion.tolerance'],
  ),
  MAX_TEMPERATURE_C: listBounds('SealedDetails.packTempC', 'ReceiptDetails.temperatureC'),
  MAX_HOLD_TIME_HOURS: listBounds('Analysis.holdTimeHours', 'AddedPlanLine.holdTimeHours'),
  MAX_TURNAROUND_DAYS: listBounds(
    'CreateEvent.turnaroundDays',
    'SealedInstructions.turnaroundDays',
  ),
  MIN_YEAR: [info['x-limits'].minYear],
  MAX_ASSIGNEE_COUNT: listBounds('CreateEvent.assigneeIds'),
  MAX_EVENT_LOCATION_COUNT: listBounds('CreateEvent.addedLocationIds', 'AddedPlanLine.targets'),
  MAX_PLANNED_SAMPLE_COUNT: listBounds('CreateEvent.addedLines', 'EditedPlanLine.ids'),
  MAX_ANALYSIS_COUNT: listBounds('AddedPlanLine.analyses', 'CollectedDetails.analyses'),
  MAX_BOTTLE_COUNT: listBounds('AddedPlanLine.count', 'Analysis.bottleCount'),
  MAX_BOTTLES_PER_COLLECTION: listBounds(
    ...['CollectSamples.sets', 'CollectedSet.bottles'],
    ...['VoidSamples.events', 'CorrectSampleTimes.events'],
  ),
  MAX_BOTTLES_PER_COOLER: listBounds(
    ...['PackBottles.events', 'PackBottles.codes'],
    ...['SealedDetails.samples', 'ReceiptDetails.rejectedSamples'],
  ),
  MAX_LABEL_COUNT: listBounds('LogPrints.labels'),
  MAX_FEED_ENTRY_COUNT: [feedLimit.schema.maximum],
  MAX_PUSH_ITEM_COUNT: listBounds('Push.items'),
  MAX_JSON_BODY_BYTES: [info['x-limits'].maxJsonBodyBytes],
  MAX_FILE_BODY_BYTES: [info['x-limits'].maxFileBodyBytes],
  MAX_PHOTO_SIDE_PX: [info['x-limits'].maxPhotoSidePx],
};

test.each(Object.entries(limits))("%s equals the server's limit", (name, value) => {
  expect(new Set(SERVER_VALUES[name as keyof typeof limits])).toEqual(new Set([value]));
});
