import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { noStore } from '@/platform/billing';
import { startPhone } from '@/platform/phone';

const services = startPhone(noStore);

registerRootComponent(() => <App services={services} />);
