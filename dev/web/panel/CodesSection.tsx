import { Fragment, type ReactNode } from 'react';

import type { ScannableCode } from '../messages';
import { Section } from './Section';

const KIND_TITLES = { offer: 'Hand-over codes', seal: 'Custody seals', bottle: 'Printed labels' };

interface CodesSectionProps {
  /** Those of every open device, so a code can repeat. */
  codes: ScannableCode[];
  isScanning: boolean;
  onScan(text: string): void;
}

export function CodesSection({ codes, isScanning, onScan }: CodesSectionProps): ReactNode {
  const usageHint = isScanning
    ? 'Click a code to hold it in front of the camera.'
    : 'Open a scanner in the app, then click a code.';
  return (
    <Section
      title="Codes to scan"
      hint={codes.length > 0 ? usageHint : 'Labels, seals and hand-over codes appear here.'}
    >
      {Object.entries(KIND_TITLES).map(([kind, title]) => {
        const textByLabel = new Map(
          codes.filter((code) => code.kind === kind).map(({ label, text }) => [label, text]),
        );
        if (textByLabel.size === 0) return null;
        return (
          <Fragment key={kind}>
            <h3>{title}</h3>
            <div role="group" aria-label={title} className="panel-codes">
              {[...textByLabel].map(([label, text]) => (
                <button key={label} disabled={!isScanning} onClick={() => onScan(text)}>
                  {label}
                </button>
              ))}
            </div>
          </Fragment>
        );
      })}
    </Section>
  );
}
