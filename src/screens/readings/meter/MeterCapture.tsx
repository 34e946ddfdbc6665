import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addReadings } from '../../../commands/readings/addReadings';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { ChipRow } from '../../../components/cards/Chip';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { GpsChip } from '../../../components/position/GpsChip';
import { usePosition } from '../../../components/position/usePosition';
import { AppText } from '../../../components/text/AppText';
import type { LocationReadings } from '../../../database/readings';
import { isChannelStable } from '../../../domain/meters/channels';
import type { Reading } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { RecentReadings } from '../list/RecentReadings';
import { SavedNotice } from '../list/SavedNotice';
import { ChannelList } from './ChannelList';
import { LiveReadout } from './LiveReadout';
import { useMeterState } from './useMeter';

interface MeterCaptureProps {
  records: LocationReadings;
  onDisconnect(): void;
}

export function MeterCapture({ records, onDisconnect }: MeterCaptureProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const position = usePosition();
  const state = useMeterState();
  const { channels } = state;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [savedReadings, setSavedReadings] = useState<Reading[]>([]);
  const selectedChannel = channels[selectedIndex];

  const capture = useAsyncAction(async (parameters: string[]) => {
    const values = workspace.services.meterLink.captureValues(parameters);
    const entry = { ...records.visitKey, values, position: position.readStamp() };
    setSavedReadings(await addReadings(workspace, entry));
    workspace.services.haptics.signalSuccess();
  });

  const disconnectButton = (
    <IconButton icon={Unlink} label={t('meters.disconnect')} onPress={onDisconnect} />
  );
  const footer = (
    <>
      {channels.length > 1 && (
        <Button
          variant="secondary"
          label={t('meters.captureAll', { count: channels.length })}
          isDisabled={!channels.every(isChannelStable)}
          onPress={() => capture.run(channels.map((channel) => channel.parameter))}
        />
      )}
      <Button
        label={t('meters.capture')}
        isWide
        isDisabled={!selectedChannel || !isChannelStable(selectedChannel)}
        onPress={() => capture.run([selectedChannel!.parameter])}
      />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={t('meters.title')}
          subtitle={records.location.name}
          action={disconnectButton}
        />
      }
      footer={footer}
      actions={[capture]}
    >
      <ChipRow className="justify-center">
        <GpsChip position={position} />
      </ChipRow>
      <LiveReadout state={state} channel={selectedChannel} />
      <SavedNotice readings={savedReadings} />
      {channels.length > 1 && (
        <ChannelList
          channels={channels}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      <AppText variant="detail" color="muted" className="text-center">
        {t('meters.captureHint')}
      </AppText>
      <RecentReadings records={records} />
    </Screen>
  );
}
