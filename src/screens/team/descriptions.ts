import type { MemberRole } from '../../commands/team/teamRequests';
import type { Lab } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { formatDateTime, getDeviceTimeZone } from '../../domain/times';
import { t } from '../../i18n';

export function describeRole({ role, labId }: MemberRole, labs: Lab[] = []): string {
  return joinDetails(t(`terms.role.${role}`), labs.find((lab) => lab.id === labId)?.name);
}

export function describeLastSync(time: string | null): string {
  if (time === null) return t('team.neverSynced');
  return t('team.lastSync', { time: formatDateTime(time, getDeviceTimeZone()) });
}
