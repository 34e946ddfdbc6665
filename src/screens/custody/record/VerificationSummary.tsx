import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disc } from '../../../components/cards/Disc';
import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/text/AppText';
import { colors, TONES } from '../../../constants/theme';
import { describeException, describeVerification } from '../../../domain/coolers/descriptions';
import type { CustodyRecord } from '../../../domain/coolers/overview';

const RESULT_MARKS = {
  valid: { icon: ShieldCheck, tone: 'success' },
  incomplete: { icon: ShieldAlert, tone: 'warning' },
  invalid: { icon: ShieldX, tone: 'danger' },
} as const;

export function VerificationSummary({ record }: { record: CustodyRecord }): ReactNode {
  const { t } = useTranslation();
  const { verification, exceptions, timeZone } = record;
  const mark = RESULT_MARKS[verification.result];
  return (
    <>
      <View
        className="flex-row items-center gap-3 rounded-dialog p-2.5 pr-4"
        style={{ backgroundColor: colors[TONES[mark.tone].background] }}
      >
        <Disc {...mark} isSolid />
        <View className="flex-1">
          <AppText variant="strong">
            {t(`custody.verification.result.${verification.result}`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeVerification(verification, timeZone)}
          </AppText>
        </View>
      </View>
      {exceptions.length > 0 && (
        <Notice tone="danger" title={t('custody.exceptions')}>
          {exceptions.map((exception) => (
            <AppText key={exception.kind} variant="detail" color="danger">
              {describeException(exception)}
            </AppText>
          ))}
        </Notice>
      )}
    </>
  );
}
