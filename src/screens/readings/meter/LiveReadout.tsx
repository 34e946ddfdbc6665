import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/cards/Chip';
import { AppText } from '../../../components/text/AppText';
import {
  formatChannelValues,
  isChannelStable,
  type MeterChannel,
  STABLE_VALUE_COUNT,
} from '../../../domain/meters/channels';
import type { MeterState } from '../../../services/meter/MeterLink';
import { describeMeterState } from './describeMeterState';

function ChannelValues({ channel }: { channel: MeterChannel }): ReactNode {
  const { t } = useTranslation();
  const texts = formatChannelValues(channel);
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
        <AppText variant="live" color="white" maxFontSizeMultiplier={1.3}>
          {texts.at(-1) ?? t('readings.missingValue')}
        </AppText>
        <AppText variant="title" color="active">
          {channel.unit}
        </AppText>
      </View>
      <View
        accessible
        aria-label={t('meters.lastValues', { values: texts.join(', ') })}
        className="flex-row gap-2"
      >
        {Array.from({ length: STABLE_VALUE_COUNT }, (_, index) => (
          <View key={index} className="flex-1 items-center rounded-xl bg-white/10 py-2">
            <AppText variant="label" color="white">
              {texts[index] ?? t('readings.missingValue')}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

interface LiveReadoutProps {
  state: MeterState;
  channel: MeterChannel | undefined;
}

export function LiveReadout({ state, channel }: LiveReadoutProps): ReactNode {
  const { t } = useTranslation();
  const { status } = state;
  const isInterrupted = status === 'silent' || status === 'held';
  const liveChannel = isInterrupted ? undefined : channel;
  return (
    <View className="min-h-[160px] gap-1 rounded-tile bg-panel p-4">
      <View className="min-h-6 flex-row items-center gap-2">
        <View className={`h-2 w-2 rounded-full ${isInterrupted ? 'bg-outline' : 'bg-active'}`} />
        <AppText variant="captionStrong" color="white" className="flex-1" numberOfLines={1}>
          {describeMeterState(state)}
        </AppText>
        {liveChannel &&
          (isChannelStable(liveChannel) ? (
            <Chip tone="active" icon={Check} label={t('meters.stable')} />
          ) : (
            <Chip icon={Hourglass} label={t('meters.settling')} />
          ))}
      </View>
      {liveChannel ? (
        <ChannelValues channel={liveChannel} />
      ) : (
        <View className="grow justify-center px-2">
          <AppText color="white" className="text-center" aria-live="polite">
            {t(isInterrupted ? `meters.advice.${status}` : 'meters.waiting')}
          </AppText>
        </View>
      )}
    </View>
  );
}
