import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/cards/Card';
import { Notice } from '../../../components/feedback/Notice';
import { CheckRow } from '../../../components/fields/CheckRow';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { SelectField } from '../../../components/fields/SelectField';
import { Sheet } from '../../../components/sheets/Sheet';
import { BLANK_QC_TYPES, isBlank } from '../../../domain/fieldwork/sampleSets';
import { describeLine } from '../../../domain/planning/descriptions';
import type { LineValues } from '../../../domain/planning/eventPlan';
import { isDefaultQcLine, listQcCandidates } from '../../../domain/planning/lineTemplates';
import { addLines } from '../../../domain/planning/planLines';
import { listLocationOptions } from './pickerOptions';
import type { PlanSheetProps } from './PlanSheetProps';

const QC_TYPES = [...BLANK_QC_TYPES, 'field_duplicate', 'ms_msd'] as const;

export function AddQcSheet({
  plan,
  eventLocations,
  lengthUnit,
  onChange,
  onClose,
}: PlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState({
    qcType: QC_TYPES[0] as LineValues['qcType'],
    locationId: eventLocations[0]?.id ?? null,
  });
  const candidates = useMemo(
    () => listQcCandidates(plan, source.qcType, source.locationId),
    [plan, source],
  );
  // Keyed by candidate, so another source starts from its own defaults.
  const [overrides, setOverrides] = useState(new Map<LineValues, boolean>());
  const selectedLines = candidates.filter(
    (values) => overrides.get(values) ?? isDefaultQcLine(values),
  );

  const footer = (
    <Button
      label={t('projects.plan.addToPlan')}
      isWide
      isDisabled={selectedLines.length === 0}
      onPress={() => onChange(addLines(plan, selectedLines, [source.locationId]))}
    />
  );
  return (
    <Sheet title={t('projects.plan.addQc')} footer={footer} onClose={onClose}>
      <ChoiceField
        label={t('projects.plan.qcType')}
        options={QC_TYPES.map((value) => ({ value, label: t(`terms.qcType.${value}`) }))}
        value={source.qcType}
        onChange={(qcType) => setSource({ ...source, qcType })}
      />
      {!isBlank(source) && (
        <SelectField
          label={t('projects.plan.parentLocation')}
          options={listLocationOptions(eventLocations)}
          value={source.locationId}
          onChange={(locationId) => setSource({ ...source, locationId })}
        />
      )}
      {candidates.length === 0 ? (
        <Notice message={t('projects.plan.noQcCandidates')} />
      ) : (
        <RowGroup>
          {candidates.map((values, index) => (
            <CheckRow
              key={index}
              label={values.analyses.join(', ')}
              detail={describeLine(values, lengthUnit)}
              isChecked={selectedLines.includes(values)}
              onChange={(isChecked) => setOverrides(new Map(overrides).set(values, isChecked))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
