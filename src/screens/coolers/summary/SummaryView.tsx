import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Disc } from '../../../components/cards/Disc';
import { RowGroup } from '../../../components/cards/Card';
import { Row } from '../../../components/cards/Row';
import { InstructionPanel } from '../../../components/feedback/InstructionPanel';
import { Notice } from '../../../components/feedback/Notice';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { CoolerDetails } from '../../../database/coolerPacking';
import { describeContents } from '../../../domain/coolers/descriptions';
import { describeEvent } from '../../../domain/coolers/eventDescriptions';
import { groupBottles } from '../../../domain/coolers/overview';
import { hasReceiptProblem } from '../../../domain/coolers/receiptProblems';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { FIELD_ROLES } from '../../../domain/roles';
import { joinDetails } from '../../../domain/text';
import { useAccount, useWorkspace } from '../../../store/hooks';
import type { QueryResult } from '../../../store/useQuery';
import { UnprintedNotice } from '../../printing/UnprintedNotice';
import { CoolerStatusCard } from '../list/CoolerCard';
import { SampleGroupCard } from './SampleGroupCard';
import { SealMenu } from './SealMenu';
import { useNextAction } from './useNextAction';

interface SummaryViewProps {
  query: QueryResult<unknown>;
  details: CoolerDetails;
  scannedSeal?: ScannedSeal;
}

/** A cooler's status, instructions and contents. For a lab, this is the intake screen. */
export function SummaryView({ query, details, scannedSeal }: SummaryViewProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { sync } = useWorkspace();
  const account = useAccount();
  const nextAction = useNextAction(details, scannedSeal);
  const { id: coolerId, cooler, project, labName, seal, receipt, bottles, timeZone } = details;
  const controlsSeal =
    seal !== null && cooler.custodianId === account.id && FIELD_ROLES.includes(account.role);
  const isSealUnprinted =
    controlsSeal && cooler.status === 'sealed' && !details.printCountByCode[seal.details.sealCode];
  const subtitle = account.role === 'lab' ? project?.name : t('coolers.forLab', { labName });
  return (
    <ListScreen
      header={
        <Header
          title={cooler.name}
          subtitle={subtitle}
          action={controlsSeal && <SealMenu overview={details} />}
        />
      }
      query={query}
      items={groupBottles(bottles)}
      renderItem={(group) => (
        <SampleGroupCard group={group} timeZone={timeZone} showsHoldTime={!receipt} />
      )}
      emptyState={
        <Notice
          message={t(
            cooler.status === 'open'
              ? 'coolers.packing.emptyTitle'
              : 'custody.bottlesHiddenMessage',
          )}
        />
      }
      onRefresh={sync.syncNow}
      footer={nextAction && <Button {...nextAction} isWide />}
    >
      <CoolerStatusCard overview={details} title={t(`coolers.status.${cooler.status}`)} />
      {isSealUnprinted && (
        <UnprintedNotice
          title={t('coolers.seal.notPrinted')}
          onPrint={() => navigate('PrintSeal', { coolerId })}
        />
      )}
      {receipt && (
        <Notice
          tone={hasReceiptProblem(details) ? 'warning' : 'success'}
          title={t('custody.form.receipt')}
          message={joinDetails(describeEvent(receipt, timeZone), receipt.note)}
        />
      )}
      {details.instructions.map(({ eventId, labInstructions, hasChangedSinceSeal }) => (
        <InstructionPanel
          key={eventId}
          title={t(hasChangedSinceSeal ? 'lab.instructionsChanged' : 'lab.instructions')}
          text={labInstructions || t('lab.noInstructions')}
        />
      ))}
      <RowGroup>
        <Row
          title={t('custody.title')}
          leading={<Disc icon={ShieldCheck} tone="brand" size={36} />}
          onPress={() => navigate('Custody', { coolerId })}
        />
      </RowGroup>
      {bottles.length > 0 && <SectionTitle title={describeContents(bottles)} />}
    </ListScreen>
  );
}
