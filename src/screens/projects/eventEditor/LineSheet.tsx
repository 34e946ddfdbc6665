import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { isBlank } from '../../../domain/fieldwork/sampleSets';
import { formatFieldValue } from '../../../domain/numbers';
import type { PlanLine } from '../../../domain/planning/eventPlan';
import { formatBottleInput, lineSchema } from '../../../domain/planning/formSchemas';
import { buildCatalogLine, EMPTY_LINE } from '../../../domain/planning/lineTemplates';
import { addLines, editLineAtLocation, replaceLine } from '../../../domain/planning/planLines';
import { selectByIds } from '../../../domain/planning/selection';
import type { Location } from '../../../domain/records';
import { BottleFields } from '../shared/BottleFields';
import { listAnalysisOptions } from './pickerOptions';
import type { PlanSheetProps } from './PlanSheetProps';
import { TargetFields } from './TargetFields';

interface LineSheetProps extends PlanSheetProps {
  /** Null adds a line. */
  line: PlanLine | null;
  /** Restricts the edit to one of the line's locations. */
  location: Location | null;
}

export function LineSheet({
  plan,
  line,
  location,
  eventLocations,
  catalog,
  lengthUnit,
  onChange,
  onClose,
}: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const original = line?.values ?? EMPTY_LINE;
  const form = useForm({
    resolver: standardSchemaResolver(lineSchema),
    defaultValues: {
      ...formatBottleInput(original),
      analyses: original.analyses.join('\n'),
      instructions: original.instructions,
      locationIds: (line ?? plan).locationIds,
      depthTop: formatFieldValue(original.depthTop),
      depthBottom: formatFieldValue(original.depthBottom),
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  const submitForm = form.handleSubmit(({ locationIds, ...formValues }) => {
    const values = { ...original, ...formValues };
    if (!line) onChange(addLines(plan, [values], locationIds));
    else if (!isDirty) onClose();
    else if (location) onChange(editLineAtLocation(plan, line, location.id, values));
    else onChange(replaceLine(plan, line, [{ ...line, values, locationIds }]));
  });

  function removeLine(removedLine: PlanLine): void {
    onChange(
      location
        ? editLineAtLocation(plan, removedLine, location.id, null)
        : replaceLine(plan, removedLine, []),
    );
  }

  function fillFromCatalog(analysisIds: string[]): void {
    const [analysis] = selectByIds(catalog, analysisIds);
    if (!analysis) return;
    const bottleInput = formatBottleInput(buildCatalogLine([analysis]));
    form.reset(
      { ...form.getValues(), ...bottleInput, analyses: analysis.name },
      { keepDefaultValues: true },
    );
  }

  const footer = (
    <>
      {line && (
        <Button
          variant="secondary"
          label={t('projects.line.remove')}
          onPress={() => removeLine(line)}
        />
      )}
      <Button
        label={t(line ? 'common.done' : 'projects.plan.addToPlan')}
        isWide
        onPress={submitForm}
      />
    </>
  );
  const title = location
    ? t('projects.line.editTitleAt', { name: location.name })
    : t('projects.line.editTitle');
  return (
    <Sheet title={title} footer={footer} hasUnsavedEdits={isDirty} onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField
          control={control}
          name="analyses"
          label={t('projects.line.analyses')}
          hint={t('projects.line.analysesHint')}
          autoCorrect={false}
          multiline
        />
        <Button
          variant="secondary"
          icon={BookOpenText}
          label={t('projects.line.fillFromCatalog')}
          onPress={() => setIsPicking(true)}
        />
        {!isBlank(original) && (
          <TargetFields
            locations={location ? null : eventLocations}
            lengthUnit={lengthUnit}
            hasDepth
          />
        )}
        <BottleFields />
        <FormTextField
          control={control}
          name="instructions"
          label={t('projects.line.instructions')}
          multiline
          isOptional
        />
      </FormProvider>
      {isPicking && (
        <PickerSheet
          title={t('projects.catalog.title')}
          options={listAnalysisOptions(catalog)}
          values={[]}
          onChange={fillFromCatalog}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
