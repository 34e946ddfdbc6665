import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/Card';
import { Chip } from '../../components/cards/Chip';
import { Row } from '../../components/cards/Row';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { CREDITS } from './credits';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.credits')} />}>
      <AppText color="muted">{t('settings.creditsMessage')}</AppText>
      {(['fonts', 'map', 'software'] as const).map((group) => (
        <Fragment key={group}>
          <SectionTitle title={t(`settings.creditGroup.${group}`)} />
          <RowGroup>
            {CREDITS[group].map(({ name, license, notice }) => (
              <Row
                key={name}
                title={name}
                detail={notice}
                trailing={<Chip label={license ?? t('settings.publicDomain')} />}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
