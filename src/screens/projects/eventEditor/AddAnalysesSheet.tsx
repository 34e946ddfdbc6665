import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { CheckRow } from '../../../components/fields/CheckRow';
import { PressableField } from '../../../components/fields/PressableField';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { summarizeNames } from '../../../domain/planning/descriptions';
import { analysisSelectionSchema } from '../../../domain/planning/formSchemas';
import { buildCatalogLines } from '../../../domain/planning/lineTemplates';
import { addLines } from '../../../domain/planning/planLines';
import { selectByIds } from '../../../domain/planning/selection';
import { listAnalysisOptions } from './pickerOptions';
import type { PlanSheetProps } from './PlanSheetProps';
import { TargetFields } from './TargetFields';

/** Applies catalog entries to many locations at once. It opens on its picker. */
export function AddAnalysesSheet({
  plan,
  eventLocations,
  catalog,
  lengthUnit,
  locationId,
  onChange,
  onClose,
}: PlanSheetProps & { locationId: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(true);
  const options = useMemo(() => listAnalysisOptions(catalog), [catalog]);
  const form = useForm({
    resolver: standardSchemaResolver(analysisSelectionSchema),
    defaultValues: {
      analysisIds: [],
      sharesBottles: false,
      locationIds: locationId ? [locationId] : plan.locationIds,
      depthTop: '',
      depthBottom: '',
    },
  });
  const selection = useController({ control: form.control, name: 'analysisIds' });
  const sharing = useController({ control: form.control, name: 'sharesBottles' }).field;
  // The order of selection is the order in which the technician fills the bottles.
  const analyses = selection.field.value.flatMap((id) => selectByIds(catalog, [id]));

  const submitForm = form.handleSubmit(({ sharesBottles, locationIds, depthTop, depthBottom }) => {
    const lines = buildCatalogLines(analyses, sharesBottles).map((values) => ({
      ...values,
      depthTop,
      depthBottom,
    }));
    onChange(addLines(plan, lines, locationIds));
  });

  if (isPicking) {
    return (
      <PickerSheet
        title={t('projects.plan.addAnalyses')}
        options={options}
        values={selection.field.value}
        isMultiple
        onChange={selection.field.onChange}
        onClose={analyses.length > 0 ? () => setIsPicking(false) : onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('projects.plan.addAnalyses')}
      hasUnsavedEdits
      onClose={onClose}
      footer={<Button label={t('projects.plan.addToPlan')} isWide onPress={submitForm} />}
    >
      <PressableField
        label={t('projects.line.analyses')}
        text={summarizeNames(analyses)}
        error={selection.fieldState.error?.message}
        icon={ChevronDown}
        onPress={() => setIsPicking(true)}
      />
      <FormProvider {...form}>
        <TargetFields
          locations={eventLocations}
          lengthUnit={lengthUnit}
          hasDepth={analyses.some((analysis) => analysis.matrix === 'soil')}
        />
      </FormProvider>
      {buildCatalogLines(analyses, true).length < analyses.length && (
        <CheckRow
          label={t('projects.plan.sharesBottles')}
          detail={t('projects.plan.sharesBottlesDetail')}
          isChecked={sharing.value}
          onChange={sharing.onChange}
        />
      )}
      <Notice message={t('projects.catalog.confirmDefaults')} />
    </Sheet>
  );
}
