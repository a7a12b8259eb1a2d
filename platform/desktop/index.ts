import { registerRootComponent } from 'expo';
import { Fragment, createElement } from 'react';
import { App } from '@/app/App';
import { createDesktopServices } from './desktopServices';
import { DropOverlay } from './DropOverlay';

void createDesktopServices().then((services) =>
  registerRootComponent(() =>
    createElement(Fragment, null, createElement(App, { services }), createElement(DropOverlay)),
  ),
);
