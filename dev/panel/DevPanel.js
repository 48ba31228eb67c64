import { useState } from 'react';
import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { EmailsSection } from './EmailsSection';
import { PaymentsSection, PayoutAccountsSection } from './PartnerSections';
import { PushSection } from './PushSection';
import './panel.css';

export function DevPanel() {
  return (
    <aside className="system-ui panel" aria-label="Dev panel" lang="en">
      <h2>Dev panel</h2>
      <AccountsSection />
      <EmailsSection />
      <PaymentsSection />
      <PayoutAccountsSection />
      <ClockSection />
      <DeviceSection />
      <PushSection />
    </aside>
  );
}

/** The panel at phone width: a button in the status bar opens it over the app. */
export function CollapsedPanel() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <div className="collapsed-panel">
      {isOpen && <DevPanel />}
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev panel
      </button>
    </div>
  );
}
