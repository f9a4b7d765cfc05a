import './browserFixes';
import './preview.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { App } from '../src/App';
import { loadPreviewCloud } from './cloud/previewCloud';
import { PhoneFrame } from './PhoneFrame';
import { loadPreviewFonts } from './previewFonts';
import { createPreviewServices } from './previewServices';
import { addSampleTrips } from './samples/addSampleTrips';

const services = createPreviewServices();

function Preview() {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    void Promise.all([loadPreviewFonts(), loadPreviewCloud(), addSampleTrips(services)]).then(() =>
      setIsPrepared(true),
    );
  }, []);
  return <PhoneFrame>{isPrepared && <App services={services} />}</PhoneFrame>;
}

registerRootComponent(Preview);
