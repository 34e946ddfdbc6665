import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { cancelOffer } from '../../../commands/custody/cancelOffer';
import { Button } from '../../../components/buttons/Button';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { AppText } from '../../../components/text/AppText';
import { findCoolerState } from '../../../database/custodyCoolers';
import { isOfferAccepted } from '../../../domain/custody/coolerState';
import { formatOfferQr } from '../../../domain/custody/qrCodes';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { useSyncPolling } from '../../../store/useSyncPolling';
import { Checklist } from '../steps/Checklist';
import { buildOwnPinStep, buildRecipientSteps } from '../steps/checklistSteps';
import { CompletionStep } from '../steps/CompletionStep';

const QR_SIZE = 296;
const POLL_INTERVAL_MS = 5000;

export function OfferScreen({ navigation, route }: ScreenProps<'Offer'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { ticket, recipientName: name } = route.params;
  const { offer, cooler } = ticket;
  const state = useDatabaseQuery(findCoolerState, cooler.id).data;
  const [isCancelling, setIsCancelling] = useState(false);
  useSyncPolling(POLL_INTERVAL_MS);
  // A pull removes the cooler from a courier's phone once it has been accepted.
  if (state === null || (state && (state.receipt || isOfferAccepted(offer, state.events)))) {
    return (
      <CompletionStep
        title={t('custody.handOver.doneTitle')}
        message={t('custody.handOver.doneMessage', { coolerName: cooler.name })}
        coolerId={cooler.id}
      />
    );
  }
  return (
    <Screen
      header={
        <Header title={t('custody.handOver.title')} subtitle={t('custody.handOver.to', { name })} />
      }
      onRefresh={workspace.sync.syncNow}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Smartphone}
            label={t('custody.handOver.samePhone')}
            isWide
            onPress={() => navigation.navigate('SamePhone', { ticket })}
          />
          <Button label={t('common.done')} isWide onPress={navigation.popToTop} />
        </>
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('custody.handOver.qrLabel')}
        className="items-center py-1"
      >
        <QRCode value={formatOfferQr(ticket)} size={QR_SIZE} ecl="L" />
      </View>
      <AppText variant="detail" color="muted" className="text-center">
        {t('custody.handOver.qrHint', { name })}
      </AppText>
      <Checklist steps={[buildOwnPinStep('done'), ...buildRecipientSteps(name)]} />
      <Button
        variant="link"
        label={t('custody.handOver.cancel')}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <ConfirmDialog
          title={t('custody.handOver.cancelTitle')}
          message={t('custody.handOver.cancelMessage', { name })}
          confirmLabel={t('custody.handOver.cancelConfirm')}
          cancelLabel={t('custody.handOver.keep')}
          isDestructive
          onConfirm={() => cancelOffer(workspace, offer.id).then(navigation.goBack)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}
