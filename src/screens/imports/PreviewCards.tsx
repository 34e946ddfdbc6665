import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Equal from 'lucide-react-native/icons/equal';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/cards/Card';
import { Chip, ChipRow } from '../../components/cards/Chip';
import { RowCard } from '../../components/cards/Row';
import { AppText } from '../../components/text/AppText';
import { describeLocation } from '../../domain/fieldwork/descriptions';
import type { Project, Schemas } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { CoordinatesLine } from '../projects/shared/CoordinatesLine';

const CHANGE_STYLES = {
  new: { tone: 'success', icon: Plus },
  updated: { tone: 'brand', icon: RefreshCw },
  unchanged: { tone: 'neutral', icon: Equal },
} as const;

interface ImportedLocationCardProps {
  entry: Schemas['ImportedLocation'];
  unit: Project['lengthUnit'];
}

export function ImportedLocationCard({ entry, unit }: ImportedLocationCardProps): ReactNode {
  const { t } = useTranslation();
  const { location, change } = entry;
  const depth = location.wellDepth;
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <AppText variant="strong" className="flex-1">
          {location.name}
        </AppText>
        <Chip label={t(`imports.change.${change}`)} {...CHANGE_STYLES[change]} />
      </View>
      <AppText variant="detail" color="muted">
        {joinDetails(
          describeLocation(location, unit),
          depth !== null && t('imports.depth', { depth, unit }),
        )}
      </AppText>
      <CoordinatesLine location={location} />
    </Card>
  );
}

interface ProblemCardProps {
  problem: Schemas['ImportProblem'];
  isGeographic: boolean;
}

export function ProblemCard({ problem, isGeographic }: ProblemCardProps): ReactNode {
  const { t } = useTranslation();
  const { line, code, value, name, omittedField } = problem;
  const lineKey = isGeographic ? 'imports.feature' : 'imports.line';
  const field = omittedField && t(`imports.field.${omittedField}`);
  const displayValue = code === 'duplicate_name' ? t(lineKey, { line: value }) : value;
  return (
    <RowCard
      title={joinDetails(t(lineKey, { line }), name)}
      detail={t(`imports.problem.${code}`, { value: displayValue })}
    >
      <ChipRow className="mt-2">
        {field ? (
          <Chip tone="warning" icon={TriangleAlert} label={t('imports.omitted', { field })} />
        ) : (
          <Chip tone="danger" icon={CircleAlert} label={t('imports.skipped')} />
        )}
      </ChipRow>
    </RowCard>
  );
}
