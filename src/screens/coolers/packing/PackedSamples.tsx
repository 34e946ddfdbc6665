import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/cards/Card';
import { HoldTimeChip } from '../../../components/cards/HoldTimeChip';
import { Row } from '../../../components/cards/Row';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Sheet } from '../../../components/sheets/Sheet';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { CoolerDetails } from '../../../database/coolerPacking';
import { describeContents } from '../../../domain/coolers/descriptions';
import { groupBottles, listSamples } from '../../../domain/coolers/overview';
import { findEarliestDeadline } from '../../../domain/holdTimes';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { BottleRow } from './BottleRow';
import type { Packing } from './usePacking';

interface PackedSamplesProps {
  details: CoolerDetails;
  packing: Packing;
}

/** Also renders the position prompt of `packing`, inside the sheet while that is open. */
export function PackedSamples({ details, packing }: PackedSamplesProps): ReactNode {
  const { t } = useTranslation();
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);
  const groups = groupBottles(details.bottles);
  const openGroup = groups.find((group) => group.id === openGroupId);
  const unpack = useAsyncAction(async (codes: string[]) => {
    await packing.unpackCodes(codes);
    if (codes.length === openGroup?.bottles.length) setOpenGroupId(null);
  });
  const sheet = openGroup && (
    <Sheet
      title={openGroup.name}
      onClose={() => setOpenGroupId(null)}
      footer={
        <Button
          variant="secondary"
          label={t('coolers.packing.takeOutAll')}
          isWide
          onPress={() => unpack.run(openGroup.bottles.map((bottle) => bottle.code))}
        />
      }
    >
      <ErrorNotice source={unpack} />
      <View>
        {openGroup.bottles.map((bottle) => (
          <BottleRow key={bottle.code} bottle={bottle} action="takeOut" onUnpack={unpack.run} />
        ))}
      </View>
      {packing.gate.prompt}
    </Sheet>
  );
  return (
    <>
      <SectionTitle title={describeContents(details.bottles)} />
      <RowGroup>
        {groups.map(({ id, name, sampleSet, bottles }) => (
          <Row
            key={id}
            title={name}
            isCode={sampleSet !== null}
            detail={t('fieldwork.bottleProgress', {
              collectedCount: bottles.length,
              count: details.siblingSetIds.filter((setId) => setId === id).length || bottles.length,
            })}
            trailing={<HoldTimeChip deadline={findEarliestDeadline(listSamples(bottles))} />}
            onPress={() => setOpenGroupId(id)}
          />
        ))}
      </RowGroup>
      {sheet ?? packing.gate.prompt}
    </>
  );
}
