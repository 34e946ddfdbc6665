import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../../components/fields/FieldFrame';
import { FormNumberField } from '../../../components/fields/FormFields';
import { SiteMap } from '../../../components/map/SiteMap';
import { usePosition } from '../../../components/position/usePosition';
import type { Site } from '../../../database/projects';
import { type LocationInput, locationSchema } from '../../../domain/planning/formSchemas';
import { type Coordinates, getCoordinates } from '../../../domain/position';
import { OwnPositionButton } from './OwnPositionButton';

/** About 0.1 m. */
const COORDINATE_FRACTION_DIGITS = 6;

/** `locations` are drawn for orientation, and exclude the one being edited. */
export function PositionFields({ project, locations }: Site): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<LocationInput>();
  const position = usePosition({ promptsOnFocus: false });
  const [latText, lonText] = useWatch({ control, name: ['lat', 'lon'] });
  const pickedPosition = getCoordinates({
    lat: locationSchema.shape.lat.safeParse(latText).data ?? null,
    lon: locationSchema.shape.lon.safeParse(lonText).data ?? null,
  });

  function setCoordinates(coordinates: Coordinates): void {
    for (const name of ['lat', 'lon'] as const) {
      setValue(name, coordinates[name].toFixed(COORDINATE_FRACTION_DIGITS), { shouldDirty: true });
      clearErrors(name);
    }
  }

  return (
    <>
      <FieldFrame
        label={t('projects.locationEditor.position')}
        hint={t('projects.locationEditor.positionHint')}
      >
        <SiteMap
          pins={locations}
          outline={project.siteOutline}
          lengthUnit={project.lengthUnit}
          ownPosition={getCoordinates(position.stamp)}
          pickedPosition={pickedPosition}
          height={220}
          onPick={setCoordinates}
        />
      </FieldFrame>
      <OwnPositionButton position={position} onPick={setCoordinates} />
      <FormNumberField control={control} name="lat" label={t('projects.locationEditor.lat')} />
      <FormNumberField control={control} name="lon" label={t('projects.locationEditor.lon')} />
    </>
  );
}
