import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberRole } from '../../commands/team/teamRequests';
import { RowGroup } from '../../components/cards/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { listLabs } from '../../database/organization';
import { AppError } from '../../domain/AppError';
import type { Role } from '../../domain/roles';
import { useDatabaseQuery } from '../../store/useQuery';
import { getDefaultLabId, LabField } from './LabField';

const ROLE_ORDER: Role[] = ['tech', 'lab', 'courier', 'pm', 'owner'];

interface RoleFields {
  fields: ReactNode;
  /** Throws `member_lab_required` for role `lab` without a lab. */
  getValues(): MemberRole;
}

export function useRoleFields(initialValues: MemberRole): RoleFields {
  const { t } = useTranslation();
  const labs = useDatabaseQuery(listLabs).data ?? [];
  const [role, setRole] = useState(initialValues.role);
  const [selectedLabId, setSelectedLabId] = useState(initialValues.labId);
  const labId = selectedLabId ?? getDefaultLabId(labs);

  const labField = (
    <LabField label={t('team.memberLab')} labs={labs} value={labId} onChange={setSelectedLabId} />
  );

  return {
    getValues() {
      if (role !== 'lab') return { role, labId: null };
      if (labId === null) throw new AppError('member_lab_required', 'Role lab requires labId.');
      return { role, labId };
    },
    fields: (
      <FieldFrame label={t('team.role')}>
        <RowGroup>
          {ROLE_ORDER.map((option) => (
            <View key={option}>
              <CheckRow
                role="radio"
                label={t(`terms.role.${option}`)}
                detail={t(`team.roleDetail.${option}`)}
                isChecked={option === role}
                onChange={() => setRole(option)}
              />
              {option === 'lab' && role === 'lab' && <View className="pb-4">{labField}</View>}
            </View>
          ))}
        </RowGroup>
      </FieldFrame>
    ),
  };
}
