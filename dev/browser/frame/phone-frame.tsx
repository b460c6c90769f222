import './phone-frame.css';

import { useState } from 'react';

import { StandInControls } from './stand-in-controls';

/** On a wide window the app runs in a phone-sized iframe, beside the controls of its stand-ins. */
export function PhoneFrame() {
  const [phone, setPhone] = useState<{ appWindow: Window; loadCount: number }>();

  return (
    <main className="preview">
      <iframe
        title="Evenside"
        src={location.href}
        onLoad={({ currentTarget: { contentWindow } }) =>
          contentWindow &&
          setPhone({ appWindow: contentWindow, loadCount: (phone?.loadCount ?? 0) + 1 })
        }
      />
      <aside>
        <h1>Evenside preview</h1>
        <p>These controls stand in for the phone, the store and the city.</p>
        {phone && <StandInControls key={phone.loadCount} appWindow={phone.appWindow} />}
      </aside>
    </main>
  );
}
