import type { CSSProperties, ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { Schemas } from '@/api/types';
import { useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { browserSessionStorage } from './stand-ins/browserDevice';

type DemoAccount = Pick<Schemas['User'], 'email' | 'displayName' | 'language' | 'role'>;

const positions = {
  Myeongdong: '37.5637,126.9853',
  Shibuya: '35.6595,139.7005',
  Bangkok: '13.7405,100.5095',
  Singapore: '1.2803,103.8447',
  Berlin: '52.52,13.405',
};

async function signInAs(apiUrl: string, { email, language }: DemoAccount): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  const { token, user } = (await response.json()) as { token: string; user: Schemas['User'] };
  await browserSessionStorage.write({ token, userId: user.id, isOnboarded: user.isOnboarded });
  useSettingsStore.setState({ language });
  location.assign('/');
}

function setDeviceLocation(permission: 'granted' | 'denied', position = ''): void {
  localStorage.setItem('locationPermission', permission);
  localStorage.setItem('position', position);
  location.reload();
}

function DevPanel({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [accounts, setAccounts] = useState<DemoAccount[]>([]);
  useEffect(() => {
    void fetch(`${apiUrl}/dev/accounts`)
      .then((response) => response.json())
      .then(({ items }: { items: DemoAccount[] }) => setAccounts(items));
  }, [apiUrl]);

  // In a narrow window the panel would cover the app, so there it only offers the sign-in.
  const isWide = innerWidth >= 900;
  if (!isWide && isSignedIn) return null;
  return (
    <details open={isWide} style={panelStyle}>
      <summary>Demo accounts</summary>
      <div style={buttonsStyle}>
        {accounts.map((account) => (
          <button key={account.email} onClick={() => signInAs(apiUrl, account)}>
            {account.displayName} ({account.role === 'curator' ? account.role : account.language})
          </button>
        ))}
        <span>Phone position</span>
        {Object.entries(positions).map(([name, position]) => (
          <button key={name} onClick={() => setDeviceLocation('granted', position)}>
            {name}
          </button>
        ))}
        <button onClick={() => setDeviceLocation('denied')}>Permission denied</button>
      </div>
    </details>
  );
}

/** One-tap demo accounts and simulated positions, beside the app and outside its component tree. */
export function mountDevPanel(apiUrl: string): void {
  if (localStorage.getItem('isDevPanelHidden')) return;
  const container = document.documentElement.appendChild(document.createElement('aside'));
  createRoot(container).render(<DevPanel apiUrl={apiUrl} />);
}

const panelStyle: CSSProperties = {
  position: 'fixed',
  top: 8,
  left: 8,
  padding: '8px 12px',
  borderRadius: 12,
  background: 'white',
  font: '13px system-ui',
};

const buttonsStyle: CSSProperties = { display: 'grid', gap: 6, marginTop: 8 };
