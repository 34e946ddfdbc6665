import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { Row } from '../../../components/cards/Row';
import {
  formatChannelValues,
  isChannelStable,
  type MeterChannel,
} from '../../../domain/meters/channels';
import { getDisplayUnit, getParameterLabel } from '../../../domain/readings/parameters';
import { StabilityValue } from '../StabilityValue';

interface ChannelListProps {
  channels: MeterChannel[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ChannelList({ channels, selectedIndex, onSelect }: ChannelListProps): ReactNode {
  return (
    <RowGroup>
      {channels.map((channel, index) => (
        <Pressable
          key={channel.parameter}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          className="active:opacity-60"
        >
          <Row
            title={getParameterLabel(channel.parameter)}
            leading={
              <View
                className={`h-6 w-6 rounded-full ${index === selectedIndex ? 'border-[7px] border-brand' : 'border-2 border-outline'}`}
              />
            }
            trailing={
              <StabilityValue
                text={formatChannelValues(channel).at(-1)}
                unit={getDisplayUnit(channel)}
                isStable={isChannelStable(channel)}
              />
            }
          />
        </Pressable>
      ))}
    </RowGroup>
  );
}
