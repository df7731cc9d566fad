import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/registerApp';

import { redirectPreviewLink } from './redirectPreviewLink';
import { createDevServices } from './services/createDevServices';

redirectPreviewLink();
registerApp(createDevServices());
