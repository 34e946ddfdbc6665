import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pairMeter } from '../../../commands/readings/pairMeter';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { PermissionPage } from '../../../components/permissions/PermissionPage';
import { isMeterConnected, type Meter } from '../../../services/meter/MeterLink';
import { useWorkspace } from '../../../store/hooks';
import { useLocationReadings } from '../useLocationReadings';
import { MeterCapture } from './MeterCapture';
import { MeterList } from './MeterList';
import { useBluetoothStatus, useMeterState } from './useMeter';

export function MeterScreen({ navigation, route }: ScreenProps<'Meter'>): ReactNode {
  const { t } = useTranslation();
  const { isPairingOnly, ...visitKey } = route.params;
  const workspace = useWorkspace();
  const query = useLocationReadings(visitKey);
  const bluetoothStatus = useBluetoothStatus({ promptsOnFocus: true });
  const state = useMeterState();
  const [connectionError, setConnectionError] = useState<unknown>(null);
  const [selectsLastMeter, setSelectsLastMeter] = useState(true);
  const isPairingDone = isPairingOnly && isMeterConnected(state);
  const name = state.meter?.name;

  useEffect(() => {
    if (isPairingDone) navigation.goBack();
  }, [isPairingDone, navigation]);

  // A new attempt replaces a pending one, which `useAsyncAction` would prevent.
  function connectMeter(meter: Meter): void {
    setSelectsLastMeter(false);
    setConnectionError(null);
    pairMeter(workspace, meter).catch(setConnectionError);
  }

  function disconnectMeter(): void {
    setSelectsLastMeter(false);
    workspace.services.meterLink.disconnectMeter();
  }

  const manualEntry = {
    label: t('meters.typeReading'),
    onPress: () => navigation.replace(isPairingOnly ? 'PurgeRow' : 'AddReading', visitKey),
  };

  function renderPairingStep(): ReactNode {
    if (bluetoothStatus === 'unknown' || isPairingDone) return <Skeleton />;
    if (bluetoothStatus === 'denied') {
      return (
        <PermissionPage
          icon={BluetoothOff}
          title={t('meters.deniedTitle')}
          message={t('meters.deniedMessage')}
          fallback={manualEntry}
          onClose={navigation.goBack}
        />
      );
    }
    if (bluetoothStatus === 'off')
      return (
        <EmptyState
          icon={BluetoothOff}
          title={t('meters.bar.off')}
          message={t('meters.offMessage')}
        />
      );
    if (state.status !== 'connecting')
      return <MeterList selectsLastMeter={selectsLastMeter} onSelect={connectMeter} />;
    return (
      <EmptyState
        icon={Bluetooth}
        title={t('meters.connecting', { name })}
        message={t('meters.connectingMessage')}
      >
        <Button variant="secondary" label={t('common.cancel')} onPress={disconnectMeter} />
      </EmptyState>
    );
  }

  if (!query.data) return <FallbackScreen title={t('meters.title')} query={query} />;
  if (isMeterConnected(state) && !isPairingOnly)
    return <MeterCapture records={query.data} onDisconnect={disconnectMeter} />;
  return (
    <Screen
      header={<Header title={t('meters.title')} subtitle={query.data.location.name} />}
      footer={
        bluetoothStatus !== 'denied' && <Button variant="secondary" isWide {...manualEntry} />
      }
      actions={[
        {
          error: bluetoothStatus === 'on' && connectionError,
          clearError: () => setConnectionError(null),
        },
      ]}
    >
      {state.status === 'lost' && (
        <Notice
          tone="warning"
          title={t('meters.status.lost')}
          message={t('meters.lostMessage', { name })}
        />
      )}
      {renderPairingStep()}
    </Screen>
  );
}
