import { StorePage } from '@/features/store';
import { mount } from '@/platform/mount';

mount(<StorePage />);
