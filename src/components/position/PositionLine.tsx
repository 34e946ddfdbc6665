import type { ReactNode } from 'react';

import {
  describeAccuracy,
  formatCoordinates,
  getCoordinates,
  type RecordPosition,
} from '../../domain/position';
import { joinDetails } from '../../domain/text';
import { AppText } from '../text/AppText';

/** When and where a record was made. Low accuracy is red. */
export function PositionLine({
  timeText,
  position,
}: {
  timeText?: string;
  position: RecordPosition;
}): ReactNode {
  const coordinates = getCoordinates(position);
  const text = joinDetails(timeText, coordinates && formatCoordinates(coordinates));
  // A no-break space keeps the unit on its number's line.
  const accuracyText = describeAccuracy(position).replace(/(\d) /, '$1\u00A0');
  return (
    <AppText variant="caption" color="muted">
      {position.isLowAccuracy ? (
        <>
          {text && `${text}\n`}
          <AppText variant="captionStrong" color="danger">
            {accuracyText}
          </AppText>
        </>
      ) : (
        joinDetails(text, accuracyText)
      )}
    </AppText>
  );
}
