import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { usePublicSettings } from '../../../hooks/usePublicSettings';

function LegalDocument({ documentKey }) {
  const { t } = useTranslation('legal');
  const { settings } = usePublicSettings();
  const sections = t(`${documentKey}.sections`, { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={t(`${documentKey}.title`)} />}>
      <Text variant="caption" color="textMuted">
        {t('version')}
      </Text>
      {sections.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} color="textMuted">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Section title={t('contact.title')}>
        <Text color="textMuted">{t('contact.message')}</Text>
        {settings && (
          <Text selectable variant="bodyStrong">
            {t('contact.email', { email: settings.contactEmail })}
          </Text>
        )}
      </Section>
    </Screen>
  );
}

export function TermsScreen() {
  return <LegalDocument documentKey="terms" />;
}

export function PrivacyNoticeScreen() {
  return <LegalDocument documentKey="privacy" />;
}
