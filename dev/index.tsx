import { registerRootComponent } from 'expo';

import { PreviewApp } from './preview/preview-app';
import { PreviewPage } from './preview/preview-page';
import { consumeQuery } from './preview/preview-query';

import './preview/app.css';
import './preview/page.css';

const MIN_FRAMED_WIDTH_PX = 760;

const { settings, commands } = consumeQuery();
const isFramed = settings.frame && window.innerWidth >= MIN_FRAMED_WIDTH_PX && window === top;

registerRootComponent(() =>
  isFramed ? (
    <PreviewPage initialSettings={settings} initialCommands={commands} />
  ) : (
    <PreviewApp settings={settings} commands={commands} />
  ),
);
