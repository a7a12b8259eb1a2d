import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { PhoneApp } from '@/platform/phone/PhoneApp';
import { createPhoneServices } from '@/platform/phone/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(PhoneApp, { services }));
