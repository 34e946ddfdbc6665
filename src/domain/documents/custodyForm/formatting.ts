import { t } from '../../../i18n';
import type { CustodyRecord } from '../../coolers/overview';
import {
  describeAccuracy,
  formatCoordinates,
  getCoordinates,
  type RecordPosition,
} from '../../position';
import { joinDetails } from '../../text';
import { formatInZone, getZoneAbbreviation } from '../../times';
import { type Html, html, type HtmlValue } from '../html';

export function formatFormTime(time: string, timeZone: string): string {
  const localTime = formatInZone(time, timeZone, 'MMM d, yyyy HH:mm:ss');
  return `${localTime} ${getZoneAbbreviation(time, timeZone)}`;
}

export function renderPosition(position: RecordPosition): Html {
  const coordinates = getCoordinates(position);
  const accuracyClass = position.isLowAccuracy ? 'danger' : 'nowrap';
  return html`${coordinates && formatCoordinates(coordinates)}
    <span class="${accuracyClass}">${describeAccuracy(position)}</span>`;
}

export function renderFlagged(value: HtmlValue, isException: boolean): Html {
  return html`<span class="${isException && 'danger'}">${value}</span>`;
}

export function formatAnswer(isTrue: boolean): string {
  return t(isTrue ? 'lab.yes' : 'lab.no');
}

/** Includes the record's code and project, so that every page identifies its form. */
export function renderSectionTitle(title: string, { code, project }: CustodyRecord): Html {
  return html`${title} <span class="muted">${joinDetails(code, project?.name)}</span>`;
}
