import { useEffect, useState, type ReactElement } from 'react';

import { createDevServices, type DevServices } from './createDevServices';
import { App } from '../App';
import { TestAdOverlay } from './testAd/TestAdOverlay';

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<DevServices | null>(null);

  useEffect(() => {
    createDevServices().then(setServices);
  }, []);

  if (services === null) return null;
  return (
    <>
      <App services={services} />
      <TestAdOverlay adGate={services.adGate} />
    </>
  );
}
