import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';

import { App } from '@/App';
import { createExpoServices } from '@/services/expo';

const { apiUrl } = z.object({ apiUrl: z.url() }).parse(Constants.expoConfig?.extra);
const services = createExpoServices();

registerRootComponent(() => <App services={services} apiUrl={apiUrl} />);
