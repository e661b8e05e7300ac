import { mount } from '@/mount';
import { platformServices } from '@/services/platformServices';

mount(platformServices);
