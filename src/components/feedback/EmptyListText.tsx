import type { ReactNode } from 'react';

import { AppText } from '../text/AppText';

export function EmptyListText({ text }: { text: string }): ReactNode {
  return (
    <AppText color="muted" className="px-4 py-6 text-center">
      {text}
    </AppText>
  );
}
