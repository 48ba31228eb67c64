import { control } from '../control';
import { Section } from './Section';
import { usePolledList } from './usePolledList';

const MAX_EMAIL_COUNT = 5;

export function EmailsSection() {
  const { items: emails, error } = usePolledList(control.listEmails);

  return (
    <Section title="E-mail" error={error}>
      {emails.length === 0 && <p className="muted">Sign-in codes and receipts appear here.</p>}
      {emails.slice(0, MAX_EMAIL_COUNT).map(({ to, subject, text }, index) => (
        <details key={emails.length - index} className="item" open={index === 0}>
          <summary>
            {subject} <span className="muted">{to}</span>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </Section>
  );
}
