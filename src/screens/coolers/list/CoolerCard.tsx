import Handshake from 'lucide-react-native/icons/handshake';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { HoldTimeChip } from '../../../components/cards/HoldTimeChip';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import { describeCoolerStatus, describeTurnaround } from '../../../domain/coolers/descriptions';
import type { CoolerOverview } from '../../../domain/coolers/overview';
import { hasReceiptProblem } from '../../../domain/coolers/receiptProblems';
import { joinDetails } from '../../../domain/text';
import { useAccount } from '../../../store/hooks';

const STATUS_ICONS = {
  open: PackageOpen,
  sealed: Package,
  in_transit: Truck,
  received: PackageCheck,
};

interface CoolerCardProps {
  overview: CoolerOverview;
  isHighlighted?: boolean;
}

function CoolerChips({ overview }: CoolerCardProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { deadline, instructions, pendingOffer, hasCustodyGap, receipt } = overview;
  const dayCounts = instructions.flatMap(({ turnaroundDays }) => turnaroundDays ?? []);
  const chips = [
    pendingOffer?.toUserId === account.id && (
      <Chip key="offer" tone="active" icon={Handshake} label={t('coolers.offeredToYou')} />
    ),
    hasCustodyGap && (
      <Chip key="gap" tone="danger" icon={TriangleAlert} label={t('coolers.custodyGap')} />
    ),
    hasReceiptProblem(overview) && (
      <Chip key="exceptions" tone="warning" icon={TriangleAlert} label={t('custody.exceptions')} />
    ),
    deadline && !receipt && <HoldTimeChip key="deadline" deadline={deadline} showsAnalysis />,
    dayCounts.length > 0 && (
      <Chip key="turnaround" tone="brand" label={describeTurnaround(Math.min(...dayCounts))} />
    ),
  ].filter(Boolean);
  return chips.length > 0 && <ChipRow className="mt-2">{chips}</ChipRow>;
}

export function CoolerStatusCard({
  overview,
  isHighlighted,
  title,
  onPress,
}: CoolerCardProps & { title: string; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const { status, sealCode, bottleCount } = overview.cooler;
  const isOfferedToUser = overview.pendingOffer?.toUserId === useAccount().id;
  const senderName = isOfferedToUser && overview.custodian?.displayName;
  const restingTone = status === 'received' ? 'success' : 'neutral';
  return (
    <Card isHighlighted={isHighlighted} onPress={onPress} className="flex-row gap-3">
      <Disc
        icon={STATUS_ICONS[status]}
        tone={isHighlighted ? 'brand' : restingTone}
        isSolid={isHighlighted}
      />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {sealCode !== null && (
          <AppText variant="codeSmall" color="muted">
            {sealCode}
          </AppText>
        )}
        <AppText variant="detail" color="muted">
          {joinDetails(
            t('terms.bottleCount', { count: bottleCount }),
            senderName
              ? t('coolers.summary.from', { name: senderName })
              : describeCoolerStatus(overview),
          )}
        </AppText>
        <CoolerChips overview={overview} />
      </View>
    </Card>
  );
}

/** A list item that opens the cooler. A courier has no project, and sees the destination. */
export function CoolerCard(props: CoolerCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { cooler, project, labName } = props.overview;
  const title =
    useAccount().role === 'lab'
      ? (project?.name ?? cooler.name)
      : joinDetails(cooler.name, project?.name ?? labName);
  return (
    <CoolerStatusCard
      {...props}
      title={title}
      onPress={() => navigation.navigate('Cooler', { coolerId: cooler.id })}
    />
  );
}
